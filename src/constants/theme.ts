export const colors = {
  background: '#0D0D0F',
  sheet: '#17171B',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  card: 'rgba(255, 255, 255, 0.05)',
  control: 'rgba(255, 255, 255, 0.1)',
  divider: 'rgba(255, 255, 255, 0.07)',
  band: 'rgba(255, 255, 255, 0.08)',
  /** For marks that carry meaning but are not text: 3:1 against the background. */
  outline: 'rgba(255, 255, 255, 0.4)',
  text: '#FFFFFF',
  textSecondary: 'rgba(255, 255, 255, 0.65)',
  textInverse: '#0D0D0F',
  accent: '#9B93E4',
  accentText: '#C3BDF7',
  accentWash: 'rgba(155, 147, 228, 0.19)',
  accentFaint: 'rgba(155, 147, 228, 0.04)',
  accentClear: 'rgba(155, 147, 228, 0)',
  accentBorder: 'rgba(155, 147, 228, 0.35)',
  destructive: '#FF6B61',
} as const;

export const fonts = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
} as const;

export const typography = {
  value: { fontFamily: fonts.semibold, fontSize: 40, lineHeight: 52 },
  title: { fontFamily: fonts.semibold, fontSize: 28, lineHeight: 38 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 26 },
  row: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 24 },
  lead: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 21 },
  eyebrow: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, section: 24 } as const;

export const radii = { card: 16, sheet: 24, round: 999 } as const;

export const sizes = { touchTarget: 44, button: 56, icon: 22, wash: 360 } as const;

export const ANIMATION_DURATION_MS = 280;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.35;

export const MAXIMUM_FONT_SCALE = 2;
/** For titles and values, which are large already, and labels inside a drawing or a control. */
export const LIMITED_FONT_SCALE = 1.3;
