import { chunk, compare } from '@/core/collections';
import { addDays } from '@/core/days/day';
import type { GroupCommand } from '@/core/ledger/commands';
import type { Expense, ExpenseFields } from '@/core/model/expense';
import type { Group } from '@/core/model/group';
import { isLive, type RowKind, type Rows, type StoredRow } from '@/core/model/rows';
import type { User } from '@/core/model/user';
import { netOf } from '@/core/people/roster';
import { equalShares } from '@/core/split/shares';
import { transact } from '@/functions/src/db/transact';
import { changeGroup } from '@/functions/src/ledger/change';
import { newId, type Person } from './person';
import { everydayPurchase } from './purchases';
import { seededRandom } from './random';
import type { World } from './world';

/** A member, or the name of anyone in the group. */
export type Who = Person | string;

export interface ExpensePlan extends Partial<ExpenseFields> {
  /** Whoever adds it, unless given. */
  payer?: Who;
  /** Split equally among these; everyone, unless given. */
  among?: readonly Who[];
}

export class ScenarioGroup {
  constructor(
    private readonly world: World,
    readonly id: string,
    /** Name to participant id, in list order. */
    readonly ids: Map<string, string>,
  ) {}

  idOf(who: Who): string {
    const name = typeof who === 'string' ? who : who.name;
    const id = this.ids.get(name);
    if (!id) throw new Error(`${name} is not in this group.`);
    return id;
  }

  read(): Promise<Group> {
    return this.world.require<Group>(`groups/${this.id}`);
  }

  /** Name to net balance. */
  async nets(): Promise<Record<string, number>> {
    const group = await this.read();
    return Object.fromEntries([...this.ids].map(([name, id]) => [name, netOf(group, id)]));
  }

  async rows<K extends RowKind>(kind: K): Promise<Rows[K][]> {
    const rows = await this.world.query<StoredRow<K>>({
      collection: kind,
      where: [['groupId', '==', this.id]],
    });
    return rows.filter(isLive<Rows[K]>);
  }

  expenseFields(
    by: Who,
    { payer = by, among, amountMinor = 3000, ...fields }: ExpensePlan = {},
  ): ExpenseFields {
    const chosen = among?.map((who) => this.idOf(who));
    return {
      title: 'Groceries',
      amountMinor,
      date: this.world.today(),
      category: 'shopping',
      payerParticipantId: this.idOf(payer),
      splitMode: 'equal',
      shares: equalShares(
        amountMinor,
        [...this.ids.values()].filter((id) => chosen?.includes(id) ?? true),
      ),
      note: '',
      refund: false,
      original: null,
      receiptKey: null,
      ...fields,
    };
  }

  async addExpense(by: Person, plan?: ExpensePlan): Promise<Expense> {
    const expenseId = newId();
    await by.run<GroupCommand>({
      type: 'expense.add',
      groupId: this.id,
      expenseId,
      fields: this.expenseFields(by, plan),
    });
    return this.world.require<Expense>(`expenses/${expenseId}`);
  }

  /** Records a payment, and resolves to its id. */
  async pay(by: Person, from: Who, to: Who, amountMinor: number): Promise<string> {
    const payment = this.payment(this.idOf(from), this.idOf(to), amountMinor);
    await by.run<GroupCommand>({ type: 'settlement.add', groupId: this.id, payments: [payment] });
    return payment.settlementId;
  }

  async settleAll(by: Person): Promise<void> {
    const payments = (await this.read()).transfers.map(({ from, to, amountMinor }) =>
      this.payment(from, to, amountMinor),
    );
    if (payments.length > 0)
      await by.run<GroupCommand>({ type: 'settlement.add', groupId: this.id, payments });
  }

  /** Adds a long history quickly: many expenses to a transaction, with no activity and no count against the plan. */
  async fill(by: Person, count: number, { seed = 1, days = 730 } = {}): Promise<void> {
    const { server } = this.world;
    const random = seededRandom(seed);
    const names = [...this.ids.keys()];
    const user = await this.world.require<User>(`users/${by.userId}`);
    const history = Array.from({ length: count }, () =>
      this.expenseFields(random.pick(names), {
        ...everydayPurchase(random),
        date: addDays(this.world.today(), -random.below(days)),
      }),
    ).sort((a, b) => compare(a.date, b.date));

    for (const batch of chunk(history, 400)) {
      const rows = batch.map((fields) => ({ id: newId(), fields }));
      await transact(server.db, async (work) => {
        await work.load(rows.map(({ id }) => `expenses/${id}`));
        await changeGroup({ server, work, user }, this.id, (draft) => {
          for (const { id, fields } of rows)
            draft.create('expenses', id, { ...fields, subscriptionId: null });
        });
      });
    }
  }

  private payment(fromParticipantId: string, toParticipantId: string, amountMinor: number) {
    const fields = {
      fromParticipantId,
      toParticipantId,
      amountMinor,
      method: 'iban',
      date: this.world.today(),
    } as const;
    return { settlementId: newId(), fields, alikeSeen: null };
  }
}
