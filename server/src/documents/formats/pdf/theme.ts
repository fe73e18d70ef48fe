import type { Weight } from './fonts';

export const COLOURS = {
  primary: '#1E5BAC',
  tint: '#EFF6FF',
  panel: '#F5F7FF',
  paper: '#FFFFFF',
  border: '#E5EAF2',
  text: '#111827',
  secondary: '#5B6472',
  success: '#15803D',
  danger: '#B91C1C',
} as const;

/** A4, in points. Content stays between the margins and above `bottom`. */
export const PAGE = {
  left: 48,
  right: 547,
  width: 499,
  top: 44,
  bottom: 780,
  footer: 798,
} as const;

/** The space between a panel's edge and its text. */
export const INSET = 20;

export interface TextStyle {
  weight: Weight;
  size: number;
  leading: number;
  colour: string;
}

function style(
  weight: Weight,
  size: number,
  leading: number,
  colour: string = COLOURS.text,
): TextStyle {
  return { weight, size, leading, colour };
}

export const TYPE = {
  brand: style('semibold', 22, 28, COLOURS.primary),
  hero: style('semibold', 30, 38),
  title: style('semibold', 17, 22),
  figure: style('semibold', 13, 18),
  lead: style('regular', 13, 18, COLOURS.secondary),
  heading: style('semibold', 11, 16),
  body: style('regular', 10, 15),
  note: style('regular', 10, 15, COLOURS.secondary),
  cell: style('regular', 9, 12),
  strongCell: style('semibold', 9, 12),
  caption: style('regular', 8, 11, COLOURS.secondary),
  label: style('semibold', 8, 14, COLOURS.secondary),
} as const;
