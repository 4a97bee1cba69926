import type { Scheme } from '@storm/design/tokens';

/** Greys and one faint blue, so that all the colour on the map is weather. */
export const PALETTES = {
  light: {
    land: '#F4F5F4',
    water: '#D0DDE7',
    building: '#E4E6E6',
    /** Lines are translucent because they are drawn over the radar. */
    coast: 'rgba(30, 46, 60, 0.55)',
    state: 'rgba(44, 56, 66, 0.42)',
    county: 'rgba(44, 56, 66, 0.16)',
    highway: 'rgba(60, 68, 76, 0.34)',
    road: 'rgba(60, 68, 76, 0.17)',
    townName: '#1F262C',
    roadName: '#4D5761',
    halo: 'rgba(255, 255, 255, 0.92)',
  },
  dark: {
    land: '#232A30',
    water: '#0E161E',
    building: '#2D353C',
    coast: 'rgba(222, 234, 244, 0.62)',
    state: 'rgba(200, 210, 220, 0.4)',
    county: 'rgba(200, 210, 220, 0.15)',
    highway: 'rgba(206, 214, 222, 0.3)',
    road: 'rgba(206, 214, 222, 0.14)',
    townName: '#F3F5F7',
    roadName: '#C3CCD4',
    halo: 'rgba(12, 16, 20, 0.9)',
  },
} satisfies Record<Scheme, Record<string, string>>;

export type Palette = (typeof PALETTES)[Scheme];
