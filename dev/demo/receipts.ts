import type { Demo } from './groups';

export async function seedReceipts(_demo: Demo): Promise<void> {}
