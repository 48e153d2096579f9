/** Bounds that guard the service. They hold on every plan. */
export const LIMITS = {
  amountMinor: 100_000_000,
  shareUnits: 99,
  people: 200,
  groupName: 40,
  personName: 40,
  title: 100,
  note: 1000,
  cardCode: 1000,
  subscriptionYearsBack: 5,
  importBytes: 25 * 1024 * 1024,
  importRows: 20_000,
  pickedPhotoBytes: 50 * 1024 * 1024,
  wrongInviteCodesPerHour: 10,
} as const;
