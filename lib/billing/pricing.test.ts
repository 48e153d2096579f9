import { getMonthlyEquivalent, getSavingPercent } from './pricing';

const buildPlan = (period, priceMinor, currency = 'EUR') => ({ id: period, period, priceMinor, currency });
const monthlyPlan = buildPlan('monthly', 299);

test('the monthly equivalent is rounded up', () => {
  expect(getMonthlyEquivalent(buildPlan('yearly', 2401))).toBe(201);
});

test('the saving is rounded down', () => {
  expect(getSavingPercent(buildPlan('yearly', 1799), [monthlyPlan])).toBe(49);
});

test.each([
  ['the monthly plan', monthlyPlan],
  ['a yearly plan that costs more than twelve months', buildPlan('yearly', 3999)],
  ['a yearly plan in another currency', buildPlan('yearly', 1999, 'GBP')],
])('%s has no saving', (_label, plan) => {
  expect(getSavingPercent(plan, [monthlyPlan])).toBe(0);
});
