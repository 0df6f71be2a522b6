export const colors = {
  appBar: '#12344D',
  appBarSubtitle: '#BFD2E2',
  onDark: '#FFFFFF',
  background: '#F2F4F7',
  surface: '#FFFFFF',
  divider: '#DDE3E9',
  inputBorder: '#8593A0',
  text: '#13202B',
  secondaryText: '#55636F',
  warningGraphic: '#C98A00',
  scrim: 'rgba(19, 32, 43, 0.55)',
};

/** A tone is a foreground colour and the tint that it stays readable on. */
export const tones = {
  action: {color: '#0B5FC1', tint: '#E6F0FB'},
  ok: {color: '#11703C', tint: '#E2F4E9'},
  warning: {color: '#855400', tint: '#FFF1CC'},
  fault: {color: '#B42020', tint: '#FCE7E5'},
  neutral: {color: '#55636F', tint: '#E9EDF1'},
};

const MEDIUM = '500';

export const typography = {
  display: {fontSize: 40, lineHeight: 44, fontWeight: MEDIUM},
  figure: {fontSize: 28, lineHeight: 34, fontWeight: MEDIUM},
  heading: {fontSize: 22, lineHeight: 28, fontWeight: MEDIUM},
  title: {fontSize: 20, lineHeight: 24, fontWeight: MEDIUM},
  subtitle: {fontSize: 18, lineHeight: 24, fontWeight: MEDIUM},
  body: {fontSize: 16, lineHeight: 22},
  bodyStrong: {fontSize: 16, lineHeight: 22, fontWeight: MEDIUM},
  secondary: {fontSize: 14, lineHeight: 20},
  label: {fontSize: 14, lineHeight: 20, fontWeight: MEDIUM},
  link: {
    fontSize: 14,
    lineHeight: 20,
    fontWeight: MEDIUM,
    textDecorationLine: 'underline',
  },
  chip: {fontSize: 13, lineHeight: 20, fontWeight: MEDIUM},
  caption: {fontSize: 13, lineHeight: 18},
};

export const MAX_FONT_SCALE = 2;

// Bars never scroll, so at 200% they would leave no room for the content.
export const MAX_BAR_FONT_SCALE = 1.4;

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24};

export const radii = {input: 8, button: 10, card: 12, dialog: 16, pill: 999};

export const sizes = {
  touchTarget: 48,
  button: 52,
  listRow: 64,
  appBar: 60,
  maxDialogWidth: 420,
};

export const shadows = {
  card: '0 1px 3px rgba(19, 32, 43, 0.14)',
  raised: '0 6px 20px rgba(19, 32, 43, 0.28)',
};
