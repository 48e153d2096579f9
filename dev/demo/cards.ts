import type { Demo } from './groups';

export async function seedCards(_demo: Demo): Promise<void> {}
