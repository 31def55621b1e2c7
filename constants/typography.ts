import type { TextStyle } from 'react-native';

/** Each weight is its own family, because Android ignores `fontWeight` for a loaded font. */
export const FONT_FAMILIES = {
  regular: 'Oxanium_400Regular',
  medium: 'Oxanium_500Medium',
  semiBold: 'Oxanium_600SemiBold',
} as const;

export const MAX_FONT_SCALE = 2;

const { regular, medium, semiBold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  title: { fontFamily: semiBold, fontSize: 31, lineHeight: 38 },
  heading: { fontFamily: semiBold, fontSize: 22, lineHeight: 28 },
  rowTitle: { fontFamily: medium, fontSize: 18, lineHeight: 24 },
  memo: { fontFamily: regular, fontSize: 18, lineHeight: 26 },
  button: { fontFamily: semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: semiBold, fontSize: 16, lineHeight: 22 },
  option: { fontFamily: medium, fontSize: 15, lineHeight: 20 },
  compactOption: { fontFamily: medium, fontSize: 13, lineHeight: 15 },
  secondary: { fontFamily: regular, fontSize: 14, lineHeight: 19 },
  secondaryStrong: { fontFamily: semiBold, fontSize: 14, lineHeight: 19 },
  sectionLabel: {
    fontFamily: semiBold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: medium, fontSize: 12, lineHeight: 15 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
