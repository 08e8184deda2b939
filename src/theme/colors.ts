export const lightColors = {
  screenBackground: '#F2F4F7',
  cardBackground: '#FFFFFF',
  controlBackground: '#E7EBF0',
  selectedSegment: '#FFFFFF',
  separator: '#E1E5EB',
  textPrimary: '#1C2530',
  textMuted: '#566273',
  controlBorder: '#7C8898',
  accent: '#0B7568',
  onAccent: '#FFFFFF',
  accentSubtle: '#D7F0EA',
  onAccentSubtle: '#085A50',
  danger: '#B3303F',
  toastBackground: '#1C2530',
  onToast: '#FFFFFF',
  viewerBackground: '#000000',
  viewerControl: '#262626',
  onViewer: '#FFFFFF',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  screenBackground: '#0E1319',
  cardBackground: '#19212B',
  controlBackground: '#252F3C',
  selectedSegment: '#465467',
  separator: '#2A3543',
  textPrimary: '#EDF1F6',
  textMuted: '#A4B0C0',
  controlBorder: '#7C8A9C',
  accent: '#5AD6C0',
  onAccent: '#06302A',
  accentSubtle: '#163B38',
  onAccentSubtle: '#A5EEDF',
  danger: '#F59AA4',
  toastBackground: '#EDF1F6',
  onToast: '#0E1319',
};

/** A fill and the colour of the text and icons on it. */
export interface Tone {
  background: string;
  foreground: string;
}

const getBaseTones = (colors: Colors) => ({
  primary: { background: colors.accent, foreground: colors.onAccent },
  accent: { background: colors.accentSubtle, foreground: colors.onAccentSubtle },
  neutral: { background: colors.controlBackground, foreground: colors.textMuted },
  viewer: { background: colors.viewerControl, foreground: colors.onViewer },
});

export const lightTones = {
  ...getBaseTones(lightColors),
  violet: { background: '#E9E3FC', foreground: '#5637B5' },
  amber: { background: '#FDEBC8', foreground: '#7D4B00' },
  blue: { background: '#DCEBFD', foreground: '#17559F' },
  red: { background: '#FCE0E2', foreground: '#A52636' },
  orange: { background: '#FFE3D1', foreground: '#9A3D06' },
};

export type ToneName = keyof typeof lightTones;

export const darkTones: Record<ToneName, Tone> = {
  ...getBaseTones(darkColors),
  violet: { background: '#2F2852', foreground: '#C9BAFA' },
  amber: { background: '#40310F', foreground: '#F7CE7E' },
  blue: { background: '#17304F', foreground: '#A5CBFA' },
  red: { background: '#47202A', foreground: '#F8AEB6' },
  orange: { background: '#472916', foreground: '#FBBB91' },
};

export const confettiColors = ['#F2A93B', '#19A892', '#8B6BF0', '#F0708A'] as const;
