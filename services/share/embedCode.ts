export const embedCode = (url: string): string =>
  `<iframe src="${url.replace(/["<>]/g, encodeURIComponent)}" title="FieldGlobe map" width="640" height="480" style="border:0"></iframe>`;
