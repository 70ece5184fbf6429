const light = {
  page: '#F2F3F6',
  block: '#FFFFFF',
  /** A quiet fill on top of a block. */
  well: '#F2F3F6',
  border: '#E4E6EC',
  rail: '#CFD4E0',
  text: '#171A21',
  muted: '#5B6272',
  blue: '#2341DB',
  blueTint: '#EEF1FE',
  blueBorder: '#D9DFFB',
  onAccent: '#FFFFFF',
  green: '#12703A',
  greenTint: '#E9F8EF',
  amber: '#8F5200',
  amberTint: '#FFF6E2',
  red: '#C22727',
  redTint: '#FDEEEE',
  gold: '#F5B62B',
  paper: '#FFFBF1',
  paperBorder: '#F0E2BE',
  onCover: '#FFFFFF',
  scrim: 'rgba(15, 17, 23, 0.5)',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  ...light,
  page: '#0F1117',
  block: '#1A1D26',
  well: '#252935',
  border: '#2B303D',
  rail: '#3D4354',
  text: '#EEF0F5',
  muted: '#A3AABB',
  blue: '#93A5FF',
  blueTint: '#232A4D',
  blueBorder: '#323C6E',
  onAccent: '#0F1117',
  green: '#6FD39A',
  greenTint: '#16301F',
  amber: '#F2BC5B',
  amberTint: '#33280F',
  red: '#FF8F8F',
  redTint: '#3A1A1A',
  paper: '#262217',
  paperBorder: '#453C22',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const PALETTES = { light, dark };

const COVER_COLORS = [
  light.blue,
  '#A2442B',
  '#0E6A68',
  '#6238A8',
  '#39465E',
  '#9A2C55',
];

export const coverColor = (seed: number) =>
  COVER_COLORS[seed % COVER_COLORS.length];

/** An ink and the tint that it reads well on. */
export const TONES = {
  neutral: { ink: 'muted', tint: 'well' },
  blue: { ink: 'blue', tint: 'blueTint' },
  green: { ink: 'green', tint: 'greenTint' },
  amber: { ink: 'amber', tint: 'amberTint' },
  red: { ink: 'red', tint: 'redTint' },
} satisfies Record<string, { ink: ColorName; tint: ColorName }>;
export type Tone = keyof typeof TONES;

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;
export const RADIUS = {
  tag: 7,
  tile: 12,
  button: 16,
  card: 18,
  round: 999,
} as const;
export const SIZE = { touch: 44, button: 52 } as const;
export const MOTION = {
  pressedScale: 0.97,
  rowInMs: 240,
  popupInMs: 200,
  popupOutMs: 160,
} as const;

/** Only what floats casts a shadow. */
export const FLOATING = {
  boxShadow: '0 6px 20px rgba(15, 17, 23, 0.2)',
} as const;
