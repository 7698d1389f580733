// Android cannot select a weight within a runtime-loaded font, so each weight is its own family.
export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
};

export const typography = {
  brand: { fontFamily: fonts.extrabold, fontSize: 34, lineHeight: 41, letterSpacing: -0.7 },
  display: { fontFamily: fonts.extrabold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  heading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
  headline: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  subhead: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14 },
};

export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { cell: 8, tile: 12, field: 14, button: 16, card: 20, hero: 24, pill: 999 };

export const size = {
  minTouchTarget: 44,
  button: 52,
  scanButton: 64,
  iconTile: 40,
  map: 148,
  maxContentWidth: 720,
  maxDialogWidth: 400,
  floatingButtonInset: 72,
  icon: { xs: 14, sm: 16, md: 20, lg: 24, xl: 32, xxl: 40 },
  tile: { sm: 32, md: 40, lg: 56, xl: 88 },
};

export const opacity = { pressed: 0.6, disabled: 0.45 };

export const shadows = {
  floating: { boxShadow: '0 6px 16px rgba(11, 18, 32, 0.28)' },
  marker: { boxShadow: '0 1px 3px rgba(11, 18, 32, 0.35)' },
  alarm: { boxShadow: '0 6px 16px rgba(200, 30, 51, 0.38)' },
};
