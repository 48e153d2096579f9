export type Stop = () => void;

export interface Clock {
  now(): number;
  after(ms: number, run: () => void): Stop;
  timeZone(): string;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
  timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};

/** The wait before the next try: 1 s after the first failure, doubling to 60 s. */
export const retryDelay = (failures: number): number => Math.min(60_000, 1000 * 2 ** (failures - 1));
