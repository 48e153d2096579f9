import type { Page } from '@playwright/test';
import type { ScenarioGroup } from '@/dev/scenario/group';

export const getTotal = (page: Page) => page.getByTestId('analytics-total');

/** Taps the donut's ring at `fraction` of a turn, clockwise from the top. */
export async function tapDonut(page: Page, fraction: number) {
  const ring = page.getByTestId('donut-ring');
  const radius = (await ring.boundingBox()).width / 2;
  const angle = 2 * Math.PI * fraction;
  const distance = radius - 6;
  await ring.click({
    position: { x: radius + distance * Math.sin(angle), y: radius - distance * Math.cos(angle) },
  });
}

/** Advances the group's expense head past its last row, so that clients keep waiting for history. */
export async function stallHistory(world, group: ScenarioGroup) {
  const { seq, heads } = await group.read();
  await world.patch(`groups/${group.id}`, { seq: seq + 1, heads: { ...heads, expenses: seq + 1 } });
}
