import { z } from 'zod';
import { endpoint } from '@/core/api/endpoint';

export const joinGroup = endpoint('invite.join', z.strictObject({ code: z.string().max(40) })).returning<{
  groupId: string;
  participantId: string;
}>();
