export const lightColors = {
  background: '#F4F6FA',
  card: '#FFFFFF',
  raised: '#E9EEF6',
  text: '#101828',
  muted: '#566173',
  outline: '#DFE4EC',
  primary: '#1D63DC',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E4EEFF',
  accent: '#448AFF',
  success: '#137547',
  successContainer: '#DFF5E9',
  warning: '#92550A',
  warningContainer: '#FFF1D6',
  error: '#C4281C',
  onError: '#FFFFFF',
  errorContainer: '#FDE8E6',
  switchThumb: '#FFFFFF',
  pressed: 'rgba(16, 24, 40, 0.1)',
  scrim: 'rgba(16, 24, 40, 0.55)',
};

export type Colors = typeof lightColors;

export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#121418',
  card: '#1E2127',
  raised: '#2A2E36',
  text: '#F2F4F8',
  muted: '#A3ACBA',
  outline: '#31363F',
  primary: '#7AAEFF',
  onPrimary: '#06204A',
  primaryContainer: '#182B4A',
  accent: '#448AFF',
  success: '#62D39A',
  successContainer: '#143124',
  warning: '#F5BC5C',
  warningContainer: '#382A10',
  error: '#FF8F85',
  onError: '#3E0A06',
  errorContainer: '#3E1A18',
  switchThumb: '#FFFFFF',
  pressed: 'rgba(242, 244, 248, 0.12)',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** The foreground and container color of each status tone. */
export const TONES = {
  primary: { foreground: 'primary', container: 'primaryContainer' },
  success: { foreground: 'success', container: 'successContainer' },
  warning: { foreground: 'warning', container: 'warningContainer' },
  error: { foreground: 'error', container: 'errorContainer' },
  neutral: { foreground: 'muted', container: 'raised' },
} satisfies Record<string, { foreground: ColorName; container: ColorName }>;

export type Tone = keyof typeof TONES;
