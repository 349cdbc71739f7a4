export const lightColors = {
  background: '#FFFFFF',
  surface: '#F6F8FA',
  surfaceRaised: '#FFFFFF',
  control: '#E9EDF2',
  text: '#1F2328',
  textMuted: '#59626C',
  border: '#E1E6EC',
  inputBorder: '#7D8590',
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  primaryTint: '#E6EEFE',
  onPrimaryTint: '#1D4ED8',
  success: '#166534',
  successTint: '#E1F4E7',
  warning: '#854D0E',
  warningTint: '#FCF2D9',
  danger: '#B91C1C',
  dangerTint: '#FDEAEA',
  hero: '#1D4ED8',
  heroWave: '#315EDB',
  onHero: '#FFFFFF',
  onHeroMuted: '#DCE7FF',
  bottleFill: '#FFFFFF',
  bottleTrack: '#A9C5FB',
  switchThumb: '#FFFFFF',
  scrim: '#00000088',
  shadow: '#00000040',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  background: '#0D1117',
  surface: '#161B22',
  surfaceRaised: '#21262D',
  control: '#2B313A',
  text: '#F0F6FC',
  textMuted: '#9DA7B3',
  border: '#2B313A',
  inputBorder: '#6E7681',
  primary: '#64B5F6',
  onPrimary: '#0D1117',
  primaryTint: '#1A2C40',
  onPrimaryTint: '#8CC8F8',
  success: '#56D364',
  successTint: '#16301F',
  warning: '#E3B341',
  warningTint: '#332912',
  danger: '#FF7B72',
  dangerTint: '#3A1D1E',
  hero: '#14335F',
  heroWave: '#29456D',
  onHero: '#FFFFFF',
  onHeroMuted: '#C2D9F7',
  bottleFill: '#F0F6FC',
  bottleTrack: '#1F3A57',
  switchThumb: '#FFFFFF',
  scrim: '#000000B0',
  shadow: '#00000080',
};

export interface ColorPair {
  foreground: ColorName;
  background: ColorName;
}

/** The tinted color pairs of tiles, badges and notices. */
export const tones = {
  primary: { foreground: 'onPrimaryTint', background: 'primaryTint' },
  neutral: { foreground: 'textMuted', background: 'control' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} satisfies Record<string, ColorPair>;

export type Tone = keyof typeof tones;
