import type { Day } from '@/core/days/day';
import { dayAt } from '@/core/days/zone';
import type { Group } from '@/core/model/group';
import { useSession } from '@/lib/session/hooks';

/** Returns today in the time zone of `group`, which can differ from the reader's date. */
export const useBillingDay = (group: Group): Day => dayAt(useSession().clock.now(), group.timeZone);
