import type { AppliedMark, Group } from '@/core/model/group';

/** A device that falls off the list learns its commands' fate from their replies alone. */
const DEVICES_PER_PERSON = 8;

export function withMark(group: Group, mark: AppliedMark): Group {
  const others = group.applied.filter(({ participantId }) => participantId !== mark.participantId);
  const own = group.applied.filter(
    ({ participantId, deviceId }) => participantId === mark.participantId && deviceId !== mark.deviceId,
  );
  return { ...group, applied: [...others, ...own.slice(1 - DEVICES_PER_PERSON), mark] };
}

/** Whether this version of the group already includes the numbered command. */
export const includesMark = (group: Group, mark: AppliedMark): boolean =>
  group.applied.some(
    ({ participantId, deviceId, number }) =>
      participantId === mark.participantId && deviceId === mark.deviceId && number >= mark.number,
  );
