export type Scheme = 'light' | 'dark';

/** Eight hues that only decorate, and four that carry a meaning. */
export type Hue =
  | 'green'
  | 'orange'
  | 'violet'
  | 'blue'
  | 'amber'
  | 'pink'
  | 'indigo'
  | 'teal'
  | 'good'
  | 'warning'
  | 'bad'
  | 'neutral';

/** `ink` is for text, `solid` for icons, edges and bars, and `wash` is the ground under either. */
const tint = (ink: string, solid: string, wash: string) => ({ ink, solid, wash });

/** The navy band and what stands on it, which are the same in both schemes. */
export const brandColors = {
  brand: '#1e3a8a',
  brandBright: '#1e40af',
  onBrand: '#ffffff',
  onBrandSoft: '#dbeafe',
  glass: 'rgba(255, 255, 255, 0.14)',
  rod: '#93b4f5',
  accent: '#fbbf24',
  onAccent: '#172554',
  silver: '#e2e8f0',
  bronze: '#fdba74',
  danger: '#b91c1c',
};

const day = {
  ...brandColors,
  page: '#f9fafb',
  card: '#ffffff',
  inset: '#f3f4f6',
  text: '#1f2937',
  secondary: '#4b5563',
  placeholder: '#646c7a',
  border: '#e5e7eb',
  outline: '#868e9c',
  link: '#1e3a8a',
  action: '#1e3a8a',
  scrim: 'rgba(15, 23, 42, 0.55)',
};

export interface Theme {
  scheme: Scheme;
  colors: typeof day;
  hues: Record<Hue, ReturnType<typeof tint>>;
  /** Values for `boxShadow`. */
  shadows: { card: string; raised: string };
}

export const themes: Record<Scheme, Theme> = {
  light: {
    scheme: 'light',
    colors: day,
    hues: {
      green: tint('#047857', '#059669', '#e3f8ee'),
      orange: tint('#b43c0b', '#ea580c', '#fff0e0'),
      violet: tint('#6d28d9', '#7c3aed', '#f0ebfe'),
      blue: tint('#1d4ed8', '#2563eb', '#e5effe'),
      amber: tint('#92400e', '#c96a05', '#fef5d4'),
      pink: tint('#be185d', '#db2777', '#fdebf5'),
      indigo: tint('#4338ca', '#4f46e5', '#e9edff'),
      teal: tint('#0f766e', '#0d9488', '#dff8f4'),
      good: tint('#047857', '#059669', '#e3f8ee'),
      warning: tint('#92400e', '#c96a05', '#fef5d4'),
      bad: tint('#b91c1c', '#dc2626', '#feecec'),
      neutral: tint('#4b5563', '#6b7280', '#eef0f3'),
    },
    shadows: {
      card: '0 1px 4px rgba(15, 23, 42, 0.06)',
      raised: '0 8px 24px rgba(15, 23, 42, 0.12)',
    },
  },
  dark: {
    scheme: 'dark',
    colors: {
      ...brandColors,
      page: '#0f172a',
      card: '#1e293b',
      inset: '#334155',
      text: '#f1f5f9',
      secondary: '#cbd5e1',
      placeholder: '#a5b2c5',
      border: '#334155',
      outline: '#6b7b93',
      link: '#60a5fa',
      // Navy would sink into a dark page, so filled controls are a brighter blue here.
      action: '#2563eb',
      scrim: 'rgba(2, 6, 23, 0.7)',
    },
    hues: {
      green: tint('#34d399', '#34d399', '#1b3c42'),
      orange: tint('#fdba74', '#fb923c', '#3d3437'),
      violet: tint('#c4b5fd', '#a78bfa', '#30325a'),
      blue: tint('#93c5fd', '#60a5fa', '#223759'),
      amber: tint('#fbbf24', '#fbbf24', '#3b3935'),
      pink: tint('#f9a8d4', '#f472b6', '#3d2e4a'),
      indigo: tint('#a5b4fc', '#818cf8', '#2a335b'),
      teal: tint('#5eead4', '#2dd4bf', '#1c3d4a'),
      good: tint('#34d399', '#34d399', '#1b3c42'),
      warning: tint('#fbbf24', '#fbbf24', '#3b3935'),
      bad: tint('#f87171', '#f87171', '#3b2736'),
      neutral: tint('#cbd5e1', '#94a3b8', '#2c394d'),
    },
    shadows: {
      card: '0 1px 4px rgba(0, 0, 0, 0.25)',
      raised: '0 8px 24px rgba(0, 0, 0, 0.4)',
    },
  },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Gap = keyof typeof space;

export const radius = {
  chip: 6,
  well: 10,
  card: 12,
  band: 16,
  hero: 20,
  sheet: 24,
  tallBand: 40,
  round: 999,
} as const;

export const sizes = {
  target: 44,
  control: 48,
  dialog: 440,
  form: 640,
  page: 1120,
  rail: 112,
} as const;

export const typeScale = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '800' },
  figure: { fontSize: 22, lineHeight: 28, fontWeight: '800' },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  small: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const;

export const motion = { slideMs: 200, pressedOpacity: 0.6, disabledOpacity: 0.45 } as const;
