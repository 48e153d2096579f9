import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Participant } from '@/core/model/group';
import { newParticipant } from '@/core/people/membership';
import { personOf } from '@/core/people/roster';
import { getShortName } from '@/core/people/shortName';
import type { Ledger } from '@/lib/sync/ledger';

const UNKNOWN: Participant = {
  ...newParticipant({ id: '', groupId: '', userId: null, name: '' }),
  former: true,
};

function namePeople(people: Participant[], myId: string, t: TFunction) {
  const get = (id: string) => personOf({ people }, id) ?? UNKNOWN;
  const isMe = (id: string) => get(id).id === myId;
  const name = (id: string) => (get(id).former ? t('common.formerMember') : get(id).name);
  return {
    get,
    isMe,
    /** Their name, or "Former member". */
    name,
    /** The same, but "You" for the reader. It stands alone: a sentence about the reader needs its own text. */
    label: (id: string) => (isMe(id) ? t('common.you') : name(id)),
    /** Like `name`, but returns only the first name of a member if it is unambiguous. */
    getShortName: (id: string) => (get(id).former ? name(id) : getShortName(get(id), people)),
  };
}

export type People = ReturnType<typeof namePeople>;

/** A group's people by participant id. It keeps its identity until the list of people changes. */
export function usePeople({ group, me }: Pick<Ledger, 'group' | 'me'>): People {
  const { t } = useTranslation();
  return useMemo(() => namePeople(group.people, me.id, t), [group.people, me.id, t]);
}
