import type { TextStyle } from 'react-native';

/** PostScript names, which are also the file names, so both platforms resolve them. */
export const fonts = {
  regular: 'BricolageGrotesque-Regular',
  medium: 'BricolageGrotesque-Medium',
  semibold: 'BricolageGrotesque-SemiBold',
  bold: 'BricolageGrotesque-Bold',
};

export const typography = {
  question: { fontFamily: fonts.semibold, fontSize: 36, lineHeight: 44 },
  heading1: { fontFamily: fonts.semibold, fontSize: 32, lineHeight: 40 },
  heading2: { fontFamily: fonts.semibold, fontSize: 28, lineHeight: 36 },
  heading3: { fontFamily: fonts.semibold, fontSize: 24, lineHeight: 32 },
  subhead: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 28 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  row: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  labelStrong: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  meta: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
  metaStrong: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 18 },
  tab: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** The largest font scale in headers and tab bars, which can't scroll. */
export const MAX_BAR_FONT_SCALE = 1.35;
