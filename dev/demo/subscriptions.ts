import type { Demo } from './groups';

export async function seedSubscriptions(_demo: Demo): Promise<void> {}
