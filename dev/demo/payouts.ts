import type { Demo } from './groups';

export async function seedPayouts(_demo: Demo): Promise<void> {}
