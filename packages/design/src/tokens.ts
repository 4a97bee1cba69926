// The values of LOOK.md, for the app, the console and the map.

export type Scheme = 'light' | 'dark';

/** A sign's colours. Each pair keeps a contrast of 4.5 or more. */
export interface SignColors {
  face: string;
  ink: string;
}

const SIGNS = {
  /** Life is at risk this minute. */
  emergency: { face: '#8E0A6B', ink: '#FFFFFF' },
  warning: { face: '#B8121B', ink: '#FFFFFF' },
  watch: { face: '#FFC72C', ink: '#14181C' },
  /** Evacuation and services, and the main action of a screen. */
  service: { face: '#0A4A9E', ink: '#FFFFFF' },
  /** Only for what a fresh source has confirmed, such as an open shelter. */
  guide: { face: '#00623F', ink: '#FFFFFF' },
  /** Drill and replay marks, and closures. */
  work: { face: '#FF8A1F', ink: '#14181C' },
  /** Could not check, or offline. */
  unknown: { face: '#49535D', ink: '#FFFFFF' },
} satisfies Record<string, SignColors>;

const LIGHT = {
  ground: '#F1F3F4',
  surface: '#FFFFFF',
  pressed: '#DFE4E8',
  rule: '#D3D9DE',
  /** The edge of a control. */
  outline: '#6F7A85',
  ink: '#14181C',
  quietInk: '#4D5761',
  link: '#0A4A9E',
  danger: '#B8121B',
  good: '#00623F',
  signs: { ...SIGNS, plain: { face: '#FFFFFF', ink: '#14181C' } },
};

export type Colors = typeof LIGHT;
export type Tone = keyof Colors['signs'];

/** For a storm center update, which has a severity but is neither a watch nor a warning. */
export const SEVERITY_TONES = {
  minor: 'plain',
  moderate: 'plain',
  severe: 'warning',
  extreme: 'emergency',
} as const satisfies Record<string, Tone>;

export const COLORS: Record<Scheme, Colors> = {
  light: LIGHT,
  dark: {
    ground: '#101417',
    surface: '#1B2126',
    pressed: '#2C353D',
    rule: '#333D45',
    outline: '#8793A0',
    ink: '#F3F5F7',
    quietInk: '#AEB8C2',
    link: '#8DBDFF',
    danger: '#FF9A94',
    good: '#6FD8A8',
    signs: {
      ...SIGNS,
      service: { face: '#1A62C4', ink: '#FFFFFF' },
      plain: { face: '#1B2126', ink: '#F3F5F7' },
    },
  },
};

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { tag: 4, control: 8, sign: 12 } as const;

/** The smallest thing a thumb is asked to hit. */
export const TOUCH = 48;
/** For what lies over the map, where every point is taken from the weather. */
export const MAP_TOUCH = 44;
/** Reading columns stop growing here. */
export const COLUMN_WIDTH = 720;

export const TYPE = {
  display: { size: 30, line: 35, weight: 800 },
  title: { size: 22, line: 27, weight: 800 },
  heading: { size: 18, line: 23, weight: 700 },
  body: { size: 16, line: 23, weight: 400 },
  strong: { size: 16, line: 22, weight: 700 },
  small: { size: 14, line: 19, weight: 400 },
  /** Only on the map's own controls. */
  caption: { size: 13, line: 15, weight: 400 },
  /** Set in capitals, like the legend on a sign. */
  legend: { size: 12, line: 16, weight: 800 },
} as const;
export type TypeStyle = keyof typeof TYPE;
