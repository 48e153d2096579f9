import Constants from 'expo-constants';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import {
  buildSupportQuery,
  sendSupportRequest,
  type SupportRequest,
  type SupportTopic,
} from '@/core/support/requests';
import type { Remote } from '@/lib/remote/remote';
import { useSession } from '@/lib/session/hooks';

export const APP_VERSION = Constants.expoConfig?.version ?? '';

const HISTORY_LIMIT = 20;

export interface SupportDraft {
  requestId: string;
  topic: SupportTopic;
  message: string;
}

export const submitSupportDraft = (remote: Remote, draft: SupportDraft) =>
  remote.call(sendSupportRequest, { ...draft, appVersion: APP_VERSION, platform: Platform.OS });

/** Returns the account's latest requests, newest first, or undefined until the first server snapshot. */
export function useSupportRequests(): SupportRequest[] | undefined {
  const { remote, userId } = useSession();
  const [requests, setRequests] = useState<SupportRequest[]>();
  useEffect(
    () => remote.listen(buildSupportQuery(userId, HISTORY_LIMIT), { next: setRequests }),
    [remote, userId],
  );
  return requests;
}
