import fc from 'fast-check';
import { buildReceiptEdit } from '@/core/receipts/edit';
import { buildDeleteCommand, buildRestoreCommand } from '../support/expenseCommands';
import { createReceiptDevice } from '../support/receiptDevice';

const RECOVERY_SECONDS = 70;

/** `expected` maps each expense title to the content of the last photo that the user chose, or null. */
const EXPENSE_ACTIONS = {
  async replacePhoto({ phone, expected, expense, label }) {
    await phone.dispatch(buildReceiptEdit(expense, await phone.receipts.addPhoto(Buffer.from(label))));
    expected[expense.title] = label;
  },
  async removePhoto({ phone, expected, expense }) {
    await phone.dispatch(buildReceiptEdit(expense, null));
    expected[expense.title] = null;
  },
  async editInOpenForm({ phone, expense, label }) {
    await phone.advanceSeconds(2);
    await phone.dispatch(buildReceiptEdit({ ...expense, note: label }, expense.receiptKey));
  },
  async deleteExpense({ phone, expected, expense }) {
    await phone.dispatch(buildDeleteCommand(expense));
    delete expected[expense.title];
  },
  async deleteAndUndo({ phone, expense }) {
    await phone.dispatch(buildDeleteCommand(expense));
    await phone.advanceSeconds(3);
    await phone.dispatch(buildRestoreCommand(expense));
  },
};

const DEVICE_ACTIONS = {
  async addExpense({ phone, expected, label }) {
    await phone.addExpenseWithPhoto(label, label);
    expected[label] = label;
  },
  disconnect: ({ phone }) => phone.setOnline(false),
  reconnect: ({ phone }) => phone.setOnline(true),
  restart: ({ phone }) => phone.restart(),
  advanceTime: ({ phone }) => phone.advanceSeconds(12),
  toggleUploadFailures: ({ faults }) => (faults.isFailing = !faults.isFailing),
};

async function runActions(steps: [actionName: string, expenseIndex: number][]) {
  const phone = await createReceiptDevice();
  const expected = {};
  const faults = { isFailing: false };
  const upload = phone.media.upload.getMockImplementation();
  phone.media.upload.mockImplementation((uri) =>
    faults.isFailing ? Promise.reject(new Error('Upload failed.')) : upload(uri),
  );

  for (const [stepIndex, [actionName, expenseIndex]] of steps.entries()) {
    const { expenses } = phone.getLedger();
    const context = {
      phone,
      expected,
      faults,
      expense: expenses[expenseIndex % expenses.length],
      label: `step${stepIndex}`,
    };
    if (actionName in DEVICE_ACTIONS) await DEVICE_ACTIONS[actionName](context);
    else if (context.expense) await EXPENSE_ACTIONS[actionName](context);
  }

  faults.isFailing = false;
  await phone.setOnline(false);
  await phone.setOnline(true);
  await phone.restart();
  await phone.advanceSeconds(RECOVERY_SECONDS);
  expect(phone.device.getOutboxItems()).toEqual([]);
  expect(await phone.readServerPhotos()).toEqual(expected);
  expect(phone.files.documents.size).toBeLessThanOrEqual(Object.values(expected).filter(Boolean).length);
}

test('after any sequence of edits, faults and restarts, the server has the photos that the user chose last', () => {
  const actionName = fc.constantFrom(...Object.keys(EXPENSE_ACTIONS), ...Object.keys(DEVICE_ACTIONS));
  const steps = fc.array(fc.tuple(actionName, fc.nat(5)), { maxLength: 30, size: 'max' });
  return fc.assert(fc.asyncProperty(steps, runActions), { numRuns: Number(process.env.SCHEDULES ?? 100) });
});
