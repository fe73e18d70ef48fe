import type { PlanCode } from '@galet/contract/plans';

export const colors = {
  primary: '#1E5BAC',
  primaryTint: '#EFF6FF',
  avatarTint: '#DBEAFE',
  page: '#F5F7FF',
  card: '#FFFFFF',
  border: '#E5EAF2',
  field: '#CBD3E1',
  /** Chevrons, and the controls that are off. */
  outline: '#8792A5',
  divider: '#F3F4F6',
  text: '#111827',
  secondary: '#5B6472',
  success: '#15803D',
  warning: '#B45309',
  danger: '#B91C1C',
  onDark: '#FFFFFF',
  onDarkVeil: 'rgba(11, 17, 32, 0.22)',
  gold: '#E5C07B',
  scrim: '#0F172A',
  clear: 'transparent',
} as const;
export type ColorName = keyof typeof colors;

/** `fill` draws shapes, `text` reads on `tint` and on white. */
export const tones = {
  primary: { fill: '#1E5BAC', text: '#1E5BAC', tint: '#EFF6FF' },
  success: { fill: '#16A34A', text: '#15803D', tint: '#F0FDF4' },
  warning: { fill: '#D97706', text: '#B45309', tint: '#FFFBEB' },
  danger: { fill: '#DC2626', text: '#B91C1C', tint: '#FEF2F2' },
  neutral: { fill: '#94A3B8', text: '#5B6472', tint: '#F3F4F6' },
  orange: { fill: '#F97316', text: '#C2410C', tint: '#FFF7ED' },
  yellow: { fill: '#EAB308', text: '#A16207', tint: '#FEFCE8' },
  lime: { fill: '#84CC16', text: '#4D7C0F', tint: '#F7FEE7' },
  teal: { fill: '#14B8A6', text: '#0F766E', tint: '#F0FDFA' },
  cyan: { fill: '#06B6D4', text: '#0E7490', tint: '#ECFEFF' },
  sky: { fill: '#38A3F1', text: '#0369A1', tint: '#F0F9FF' },
  indigo: { fill: '#6366F1', text: '#4338CA', tint: '#EEF2FF' },
  violet: { fill: '#A07CF8', text: '#6D28D9', tint: '#F5F3FF' },
  fuchsia: { fill: '#C026D3', text: '#A21CAF', tint: '#FDF4FF' },
  pink: { fill: '#EC4899', text: '#BE185D', tint: '#FDF2F8' },
  stone: { fill: '#78716C', text: '#57534E', tint: '#F5F5F4' },
} as const;
export type Tone = keyof typeof tones;

export const tierGradients: Record<PlanCode, readonly [string, string]> = {
  basic: ['#2F6FD0', '#1E5BAC'],
  middle: ['#1E5BAC', '#172554'],
  top: ['#1F2937', '#0B1120'],
};

/** Laid over a blocked card. */
export const frostGradient = [
  'rgba(219, 234, 254, 0.86)',
  'rgba(191, 219, 254, 0.72)',
] as const;

export const radii = {
  sm: 8,
  input: 10,
  md: 12,
  lg: 16,
  xl: 20,
  pill: 999,
} as const;

export const spacing = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  gutter: 16,
} as const;
export type Space = keyof typeof spacing;

export const sizes = {
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  roundButton: 36,
  tile: 40,
  touch: 44,
  input: 48,
  raisedButton: 56,
  bottomBar: 64,
  avatar: 72,
  qrCode: 200,
  menu: 240,
  /** The widest that a sheet, a toast or a bubble gets. */
  reading: 560,
} as const;

export const shadows = {
  card: '0 4px 12px rgba(15, 23, 42, 0.06)',
  raised: '0 8px 18px rgba(30, 91, 172, 0.16)',
} as const;

const fonts = {
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
} as const;

export const type = {
  balance: { fontFamily: fonts.bold, fontSize: 36, lineHeight: 44 },
  greeting: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32 },
  figure: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 28 },
  section: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 26 },
  heading: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 24 },
  input: { fontFamily: fonts.regular, fontSize: 16 },
  button: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  message: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
} as const;
export type TypeVariant = keyof typeof type;

/** Type that is already large follows the reader's text size only so far, as the system's does. */
export const maxTextScales: Partial<Record<TypeVariant, number>> = {
  balance: 1.5,
  greeting: 1.5,
  title: 1.7,
};

export const motion = {
  quickMs: 180,
  calmMs: 320,
  staggerMs: 40,
  rise: 8,
  pressScale: 0.98,
  pulseMs: 850,
  toastMs: 2600,
  errorToastMs: 4200,
} as const;
