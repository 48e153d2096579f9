import { addDays } from '@/core/days/day';
import type { Expense } from '@/core/model/expense';
import { buildReceiptEdit } from '@/core/receipts/edit';
import { registerReceipt } from '@/core/receipts/endpoints';
import { unwrap, type Person } from '../scenario/person';
import { mediaEndpoints } from '../standins/mediaEndpoints';
import type { Demo } from './groups';
import { drawReceipt, SHOPS } from './receiptImage';

const DAYS_WITH_RECEIPTS = 60;

/** Uploads `jpeg` to the media store without registering it, and resolves to its key. */
export const uploadFile = async (uploader: Person, jpeg: Buffer): Promise<string> =>
  unwrap(await uploader.call(mediaEndpoints.upload, { base64: jpeg.toString('base64') }));

/** Uploads and registers `jpeg`, and resolves to a key that `uploader` can attach to one expense. */
export async function uploadReceipt(uploader: Person, jpeg: Buffer): Promise<string> {
  const key = await uploadFile(uploader, jpeg);
  unwrap(await uploader.call(registerReceipt, { key }));
  return key;
}

/** Gives the recent purchases of the two Pro members a receipt each. */
export async function seedReceipts({ world, giulia, marco, flat, trip }: Demo): Promise<void> {
  const firstDay = addDays(world.today(), -DAYS_WITH_RECEIPTS);
  const isEligible = ({ title, date }: Expense) => title in SHOPS && date >= firstDay;

  for (const group of [flat, trip]) {
    for (const expense of (await group.rows('expenses')).filter(isEligible)) {
      const owner = [giulia, marco].find((member) => group.idOf(member) === expense.createdBy);
      if (!owner) continue;
      const receiptKey = await uploadReceipt(owner, await drawReceipt(expense));
      await owner.run(buildReceiptEdit(expense, receiptKey));
    }
  }
}
