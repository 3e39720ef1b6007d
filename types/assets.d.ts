declare module '*.svg' {
  const Drawing: import('react').FC<import('react-native-svg').SvgProps>;
  export default Drawing;
}

declare module '*.jpg' {
  const source: import('react-native').ImageSourcePropType;
  export default source;
}

declare module '*?url' {
  const url: string;
  export default url;
}
