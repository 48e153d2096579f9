import type { Group, Participant } from '@/core/model/group';
import { participantOf } from '@/core/people/roster';

export const isCreator = (group: Group, person: Participant): boolean => person.userId === group.creatorId;

export const getCreatorName = (group: Group): string => participantOf(group, group.creatorId)?.name ?? '';
