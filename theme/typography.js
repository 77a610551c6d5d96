export const fontWeights = { regular: '400', medium: '500', bold: '700' };

export const typography = {
  caption: { fontSize: 12, lineHeight: 16 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: fontWeights.medium },
  small: { fontSize: 14, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 22 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: fontWeights.bold },
  title: { fontSize: 24, lineHeight: 30, fontWeight: fontWeights.bold, letterSpacing: -0.3 },
  largeTitle: { fontSize: 28, lineHeight: 34, fontWeight: fontWeights.bold, letterSpacing: -0.4 },
  display: { fontSize: 56, lineHeight: 64, fontWeight: fontWeights.bold, letterSpacing: -2 },
  displayLarge: { fontSize: 80, lineHeight: 92, fontWeight: fontWeights.bold, letterSpacing: -3 },
};

/** Upper limits on system text scaling for the variants that are already large. */
export const maxFontScales = { title: 1.6, largeTitle: 1.5, display: 1.2, displayLarge: 1 };
