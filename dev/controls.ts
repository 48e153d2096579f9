declare global {
  var quotino: Record<string, unknown> | undefined;
}

/** Puts a control on `window.quotino`, where browser tests and the console can reach it. */
export function expose(controls: Record<string, unknown>): void {
  globalThis.quotino = { ...globalThis.quotino, ...controls };
}
