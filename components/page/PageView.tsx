import {createElement, type ElementType, type ReactNode, type Ref} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import Svg, {
  Circle,
  ClipPath,
  G,
  Image,
  Path,
  Rect,
  Text as SvgText,
} from 'react-native-svg';
import type {PageText, PrintedPage} from '../../models/page';
import {BASELINE_DROP, moved} from '../../services/page/marks';
import {isPlain, pageSvg, shareBefore} from '../../utils/pageSvg';
import type {Markup} from '../../utils/markup';
import {camelCased} from '../../utils/camelCased';

interface Props {
  page: PrintedPage;
  ref?: Ref<View>;
}

const VIEWS: Record<string, ElementType> = {
  svg: Svg,
  g: G,
  clipPath: ClipPath,
  circle: Circle,
  rect: Rect,
  path: Path,
  image: Image,
  text: SvgText,
};
const ALIGNS = {start: 'left', middle: 'center', end: 'right'} as const;

const viewOf = (node: Markup | string): ReactNode =>
  typeof node === 'string'
    ? node
    : createElement(
        VIEWS[node.tag],
        camelCased(node.attributes),
        ...node.children.map(viewOf),
      );

const styleOf = (line: PageText, width: number) => {
  const {x, y, size, font, color, align = 'start', angle = 0} = line;
  const toMiddle = (0.5 - shareBefore(line)) * width;
  const middle = moved([x, y], [toMiddle, -size * BASELINE_DROP], angle);
  return {
    left: middle[0] - width / 2,
    top: middle[1] - size,
    width,
    color,
    fontFamily: font,
    fontSize: size,
    lineHeight: 2 * size,
    textAlign: ALIGNS[align],
    transform: [{rotate: `${angle}deg`}],
  };
};

/** A page at its full size. SVG on a phone neither joins nor reorders letters, so other scripts lie over it. */
const PageView = ({page, ref}: Props) => (
  <View ref={ref} collapsable={false} style={page.size}>
    {viewOf(pageSvg({...page, texts: page.texts.filter(isPlain)}))}
    {page.texts
      .filter(line => !isPlain(line))
      .map((line, index) => (
        <Text
          key={index}
          allowFontScaling={false}
          style={[styles.line, styleOf(line, page.size.width)]}>
          {line.text}
        </Text>
      ))}
  </View>
);

const styles = StyleSheet.create({line: {position: 'absolute'}});

export default PageView;
