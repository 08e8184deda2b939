import type { TextStyle } from 'react-native';
import { fonts } from './fonts';

export const typography = {
  title: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 23 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 23 },
  note: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  noteStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
  footnote: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  code: { fontFamily: fonts.monospace, fontSize: 14, lineHeight: 21 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** At this system font scale and above, rows stack their parts vertically. */
export const LARGE_TEXT_SCALE = 1.35;
