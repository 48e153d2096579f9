import { buildPayments, findOverpayment } from './payments';

const FIELDS = {
  fromParticipantId: 'a',
  toParticipantId: 'b',
  amountMinor: 500,
  method: 'cash',
  date: '2027-01-08',
};
const createId = () => 'id';

describe('buildPayments', () => {
  test('counts only the matching settlements after syncedSeq as seen', () => {
    const settlements = [
      { ...FIELDS, seq: 9, amountMinor: 501 },
      { ...FIELDS, seq: 8 },
      { ...FIELDS, seq: 7 },
    ];
    expect(buildPayments([FIELDS], { syncedSeq: 7, settlements }, createId)).toEqual([
      { settlementId: 'id', fields: FIELDS, syncedSeq: 7, alikeSeen: 1 },
    ]);
  });

  test('splits a debt above the amount limit into parts that are not duplicates of each other', () => {
    const payments = buildPayments(
      [{ ...FIELDS, amountMinor: 200_000_001 }],
      { syncedSeq: 1, settlements: [] },
      createId,
    );
    expect(payments.map(({ fields, alikeSeen }) => [fields.amountMinor, alikeSeen])).toEqual([
      [100_000_000, 0],
      [100_000_000, 1],
      [1, 0],
    ]);
  });
});

test.each([
  ['a', 'b', 2000, null],
  ['a', 'b', 2500, { side: 'payee', participantId: 'b', excessMinor: 500 }],
  ['a', 'b', 3001, { side: 'payer', participantId: 'a', excessMinor: 1 }],
  ['b', 'a', 100, { side: 'payer', participantId: 'b', excessMinor: 100 }],
])('findOverpayment from %s to %s of %d is %j', (from, to, amountMinor, expected) => {
  const group = { nets: { a: -3000, b: 2000, c: 1000 } };
  expect(findOverpayment(group, { from, to, amountMinor })).toEqual(expected);
});
