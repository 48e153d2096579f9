import { openAccount } from '@/core/account/open';
import { DAY_MS, type Day } from '@/core/days/day';
import { dayAt } from '@/core/days/zone';
import { joinGroup } from '@/core/groups/invites';
import type { GroupCommand } from '@/core/ledger/commands';
import type { GroupFields } from '@/core/model/group';
import type { Profile, User } from '@/core/model/user';
import type { Query } from '@/core/store/query';
import { transact, Work } from '@/functions/src/db/transact';
import type { Server } from '@/functions/src/feature';
import { ScenarioGroup } from './group';
import { newId, Person, unwrap } from './person';

export const SCENARIO_TIME_ZONE = 'Europe/Rome';

interface PersonOptions extends Partial<Pick<Profile, 'locale' | 'theme' | 'timeZone'>> {
  userId?: string;
  email?: string;
  pro?: boolean;
}

interface GroupOptions extends Partial<GroupFields> {
  members?: readonly Person[];
  externals?: readonly string[];
}

interface Backing {
  server: Server;
  createLogin(userId: string, email: string): Promise<unknown>;
  close(): Promise<void>;
}

/** Starting data for the demo and for tests, made through the real handlers, on a clock that can be moved. */
export class World {
  readonly server: Server;
  private shift = 0;

  constructor(private readonly backing: Backing) {
    this.server = { ...backing.server, now: () => backing.server.now() + this.shift };
  }

  close(): Promise<void> {
    return this.backing.close();
  }

  today(): Day {
    return dayAt(this.server.now(), SCENARIO_TIME_ZONE);
  }

  /** Moves this world's clock to noon of another day, or with null back to the present. */
  travelTo(day: Day | null): void {
    this.shift = 0;
    if (day !== null && day !== this.today()) this.shift = Date.parse(`${day}T11:00:00Z`) - this.server.now();
  }

  get<T>(path: string): Promise<T | undefined> {
    return new Work(this.server.db).get<T>(path);
  }

  async require<T>(path: string): Promise<T> {
    const data = await this.get<T>(path);
    if (!data) throw new Error(`There is no document at ${path}.`);
    return data;
  }

  query<T>(query: Query<T>): Promise<T[]> {
    return new Work(this.server.db).query(query);
  }

  /** Changes a document directly, as only the server could. */
  patch<T extends object>(path: string, fields: Partial<T>): Promise<void> {
    return transact(this.server.db, async (work) =>
      work.set(path, { ...(await work.get<T>(path)), ...fields }),
    );
  }

  /** A verified account. */
  async person(name: string, options: PersonOptions = {}): Promise<Person> {
    const { userId = newId(), email = `${userId}@example.com`, pro, ...profile } = options;
    await this.backing.createLogin(userId, email);
    const person = new Person(this.server, userId, name, email);
    unwrap(
      await person.call(openAccount, {
        displayName: name,
        locale: 'en',
        theme: 'system',
        timeZone: SCENARIO_TIME_ZONE,
        ...profile,
      }),
    );
    if (pro)
      await this.patch<User>(`users/${userId}`, { plan: 'pro', proUntil: this.server.now() + 730 * DAY_MS });
    return person;
  }

  /** List order is the creator, the members, then the external people. */
  async group(
    creator: Person,
    { members = [], externals = [], ...chosen }: GroupOptions = {},
  ): Promise<ScenarioGroup> {
    const groupId = newId();
    const group = new ScenarioGroup(this, groupId, new Map([[creator.name, newId()]]));
    await creator.run<GroupCommand>({
      type: 'group.create',
      groupId,
      fields: { name: 'Flat', icon: '🏠', currency: 'EUR', ...chosen },
      timeZone: SCENARIO_TIME_ZONE,
      participantId: group.idOf(creator),
      externals: [],
    });
    for (const member of members) await this.join(member, group);
    for (const name of externals) {
      group.ids.set(name, newId());
      await creator.run<GroupCommand>({ type: 'person.add', groupId, participantId: group.idOf(name), name });
    }
    return group;
  }

  async join(member: Person, group: ScenarioGroup): Promise<void> {
    const { inviteCode: code } = await group.read();
    group.ids.set(member.name, unwrap(await member.call(joinGroup, { code })).participantId);
  }
}
