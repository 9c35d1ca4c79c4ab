export const color = {
  ground: '#0B0D10',
  panel: '#14181D',
  raised: '#1E242B',
  hairline: '#262C34',
  /** A panel that floats over the studio. */
  glass: 'rgba(20, 24, 29, 0.82)',
  scrim: 'rgba(0, 0, 0, 0.62)',
  text: '#E8ECF1',
  dim: '#8B95A3',
  accent: '#FF6A1A',
  onAccent: '#160800',
  good: '#3DDC84',
  caution: '#FFB020',
  warning: '#FF3B30',
  data: '#4CC9F0',
} as const;

export type Tone = 'text' | 'dim' | 'accent' | 'onAccent' | 'good' | 'caution' | 'warning' | 'data';

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export const radius = { s: 6, m: 10, l: 16, round: 999 } as const;

/** The smallest side of anything that can be tapped, in points. */
export const TOUCH_TARGET = 44;
