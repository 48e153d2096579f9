import { createContext, use, useMemo, type ReactNode } from 'react';
import { useCSSVariable } from 'uniwind';
import { recordOf } from '@/core/collections';

const COLOURS = [
  'hero-top',
  'hero-middle',
  'hero-bottom',
  'paused-top',
  'paused-bottom',
  'page',
  'card',
  'inset',
  'line',
  'ink',
  'muted',
  'fill',
  'danger',
  'accent',
  'accent-tint',
  'good',
  'good-tint',
  'bad',
  'bad-tint',
  'warn',
  'warn-tint',
  'blue',
  'blue-tint',
  'coral',
  'coral-tint',
  'olive',
  'olive-tint',
  'chart-food',
  'chart-rent',
  'chart-utilities',
  'chart-transport',
  'chart-shopping',
  'chart-entertainment',
  'chart-subscription',
  'chart-other',
  'white',
  'black',
  'hero-muted',
  'hero-faint',
  'hero-tile',
  'hero-well',
  'hero-good',
  'hero-bad',
  'scrim',
  'toast',
] as const;
const VARIABLES = COLOURS.map((name) => `--color-${name}`);

export type Colour = (typeof COLOURS)[number];

const PaletteContext = createContext(recordOf(COLOURS, () => 'transparent'));

export function PaletteProvider({ children }: { children: ReactNode }) {
  const values = useCSSVariable(VARIABLES);
  const palette = useMemo(() => recordOf(COLOURS, (name) => String(values[COLOURS.indexOf(name)])), [values]);
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

/** The theme's colours as values, for icons, gradients and drawings. Anything else takes a class. */
export const usePalette = () => use(PaletteContext);
