import type { Colour } from './palette';

/** A hue with a pale tint to lie on. */
export const TINT = {
  accent: 'bg-accent-tint',
  good: 'bg-good-tint',
  bad: 'bg-bad-tint',
  warn: 'bg-warn-tint',
  blue: 'bg-blue-tint',
  coral: 'bg-coral-tint',
  olive: 'bg-olive-tint',
  muted: 'bg-inset',
} satisfies Partial<Record<Colour, string>>;
export type Tone = keyof typeof TINT;

export const INK = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  good: 'text-good',
  bad: 'text-bad',
  warn: 'text-warn',
  blue: 'text-blue',
  coral: 'text-coral',
  olive: 'text-olive',
  white: 'text-white',
  black: 'text-black',
  'hero-muted': 'text-hero-muted',
  'hero-good': 'text-hero-good',
  'hero-bad': 'text-hero-bad',
  'hero-middle': 'text-hero-middle',
} satisfies Partial<Record<Colour, string>>;
export type Ink = keyof typeof INK;

const IDENTITY_TONES = ['accent', 'good', 'coral', 'blue', 'olive', 'warn'] as const;

/** The same id gets the same tone on every phone. */
export const toneOf = (id: string): Tone =>
  IDENTITY_TONES[[...id].reduce((total, char) => total + char.charCodeAt(0), 0) % IDENTITY_TONES.length] ??
  'accent';

/** Green for owed, red for owing. */
export const balanceTone = (net: number): Tone => (net > 0 ? 'good' : net < 0 ? 'bad' : 'muted');
export const heroBalanceInk = (net: number): Ink => (net > 0 ? 'hero-good' : net < 0 ? 'hero-bad' : 'white');
