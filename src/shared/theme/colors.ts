export const lightColors = {
  primary: '#0B6FA1',
  onPrimary: '#FFFFFF',
  primaryTint: '#E6F3FA',
  focus: '#1B9BD7',
  sun: '#F4C24B',
  text: '#0F172A',
  textSecondary: '#475569',
  textMuted: '#64748B',
  page: '#F8FAFC',
  surface: '#FFFFFF',
  border: '#E2E8F0',
  borderStrong: '#CBD5E1',
  neutralFill: '#EEF2F6',
  success: '#1F7A38',
  successTint: '#E5F4E9',
  successBorder: '#B7E0C2',
  danger: '#B91C1C',
  dangerTint: '#FDECEC',
  dangerBorder: '#F8CACA',
  warning: '#92400E',
  warningTint: '#FFFBEB',
  warningBorder: '#FDE68A',
  viewfinder: '#1E293B',
  onViewfinder: '#FFFFFF',
  viewfinderControl: '#0F172AA6',
  /** A QR code needs dark modules on a light ground in both themes. */
  qrModule: '#0F172A',
  qrGround: '#FFFFFF',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  primary: '#62BDEB',
  onPrimary: '#06202F',
  primaryTint: '#12344A',
  focus: '#8AD1F5',
  text: '#F1F5F9',
  textSecondary: '#BAC6D6',
  textMuted: '#9AA9BD',
  page: '#0B1220',
  surface: '#151F32',
  border: '#28354B',
  borderStrong: '#41516B',
  neutralFill: '#222E44',
  success: '#74D692',
  successTint: '#143322',
  successBorder: '#245C3A',
  danger: '#FCA5A5',
  dangerTint: '#3F1A1F',
  dangerBorder: '#6E2A30',
  warning: '#FCD34D',
  warningTint: '#33280F',
  warningBorder: '#6B5417',
  viewfinder: '#020617',
};

/** Amber (`warning`) means waiting; red (`danger`) means act. */
export const tones = {
  neutral: {
    text: 'textSecondary',
    fill: 'neutralFill',
    border: 'neutralFill',
  },
  primary: { text: 'primary', fill: 'primaryTint', border: 'primaryTint' },
  success: { text: 'success', fill: 'successTint', border: 'successBorder' },
  warning: { text: 'warning', fill: 'warningTint', border: 'warningBorder' },
  danger: { text: 'danger', fill: 'dangerTint', border: 'dangerBorder' },
} as const satisfies Record<string, Record<string, ColorName>>;

export type Tone = keyof typeof tones;
