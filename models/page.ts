import type {Markup} from '../utils/markup';
import type {Size} from './geo';

/** In points from the page's top left corner. */
export interface Box extends Size {
  x: number;
  y: number;
}

export const FONTS = ['Rubik-Regular', 'Rubik-Medium', 'Rubik-Bold'] as const;

export interface TextStyle {
  size: number;
  font: (typeof FONTS)[number];
  color: string;
  align?: 'start' | 'middle' | 'end';
  /** Degrees clockwise. */
  angle?: number;
}

/** One line, with its baseline through `x`, `y`. */
export interface PageText extends TextStyle {
  text: string;
  x: number;
  y: number;
}

/** A line of text, or a shape or picture in SVG. */
export type Mark = PageText | Markup;

/** All is placed already, so the preview, the PNG and both PDF writers only draw. */
export interface PrintedPage {
  size: Size;
  shapes: Markup[];
  /** Above the shapes. */
  texts: PageText[];
}
