import type { Activity } from '@/core/model/activity';
import type { Group } from '@/core/model/group';
import type { User } from '@/core/model/user';
import type { PushMessage } from '@/core/notifications/api';
import { getAudience, listRecipients, type Recipient } from '@/core/notifications/audience';
import { buildPushMessage } from '@/core/notifications/message';
import { createTranslator } from '@/locales';
import type { Database } from '../db/database';
import { transact, Work } from '../db/transact';
import type { Server } from '../feature';
import { claimTokens, MAX_ACTIVITY_AGE_MS, releaseTokens } from './pushLog';
import { buildTokensQuery, deleteToken, type DeviceToken } from './tokens';

interface Delivery {
  device: DeviceToken;
  message: PushMessage;
}

const translator = createTranslator('en');

/** Returns the participant whose command logged `activity`. A cycle billed by a member's Save has no `actorId`. */
async function findActorId(work: Work, { actorId, groupId, seq }: Activity): Promise<string | null> {
  if (actorId !== null) return actorId;
  const siblings = await work.query<Activity>({
    collection: 'activity',
    where: [
      ['groupId', '==', groupId],
      ['seq', '==', seq],
    ],
  });
  return siblings.find((sibling) => sibling.actorId !== null)?.actorId ?? null;
}

/** Returns one delivery per device of each recipient of `activity` whose toggle is on. */
async function listDeliveries(db: Database, activity: Activity): Promise<Delivery[]> {
  const audience = getAudience(activity.event);
  if (!audience) return [];
  const work = new Work(db);
  const group = await work.get<Group>(`groups/${activity.groupId}`);
  if (!group) return [];

  const listRecipientDeliveries = async ({ userId, participantId }: Recipient): Promise<Delivery[]> => {
    const devices = await work.query(buildTokensQuery(userId));
    if (devices.length === 0) return [];
    const user = await work.get<User>(`users/${userId}`);
    if (!user || user.deletedAt !== null || !user.notifications[audience.kind]) return [];

    const { locale } = user;
    const reader = { ...group, participantId, locale, t: translator.getFixedT(locale) };
    const message = buildPushMessage(activity, group, userId, reader);
    return devices.map((device) => ({ device, message }));
  };
  const recipients = listRecipients(group, audience, await findActorId(work, activity));
  return (await Promise.all(recipients.map(listRecipientDeliveries))).flat();
}

/**
 * Sends the notifications for `activity`, once per device even if it runs repeatedly or concurrently. Rejects if a
 * send failed; running it again then retries only the failed devices.
 */
export async function sendNotifications({ db, push, now }: Server, activity: Activity): Promise<void> {
  if (!push || now() - activity.at > MAX_ACTIVITY_AGE_MS) return;
  const deliveries = await listDeliveries(db, activity);
  if (deliveries.length === 0) return;
  const claimed = await claimTokens(
    db,
    activity,
    deliveries.map(({ device }) => device),
  );

  const failures = new Map<DeviceToken, unknown>();
  const sendDelivery = async ({ device, message }: Delivery) => {
    try {
      const status = await push.send(device.token, message);
      if (status === 'deadToken') await transact(db, (work) => deleteToken(work, device));
    } catch (error) {
      failures.set(device, error);
    }
  };
  await Promise.all(deliveries.filter(({ device }) => claimed.includes(device)).map(sendDelivery));

  if (failures.size === 0) return;
  await releaseTokens(db, activity, [...failures.keys()]);
  throw new AggregateError(
    failures.values(),
    `${failures.size} push deliveries failed for activity ${activity.id}.`,
  );
}
