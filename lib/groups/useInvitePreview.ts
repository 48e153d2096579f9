import { useEffect, useState } from 'react';
import { parseInviteCode } from '@/core/groups/inviteCode';
import { previewInvite, type InvitePreview } from '@/core/groups/invites';
import type { Refusal } from '@/core/refusal';
import { useSession } from '@/lib/session/hooks';

type PreviewState =
  | { status: 'idle' | 'malformed' }
  | { status: 'loading'; code: string }
  | { status: 'loaded'; code: string; preview: InvitePreview }
  | { status: 'refused'; refusal: Refusal };

function getRequestState(text: string): PreviewState {
  const code = parseInviteCode(text);
  return code === null ? { status: 'malformed' } : { status: 'loading', code };
}

/** Fetches the preview for a code or link, starting with `initialText`. Malformed text is not sent to the server. */
export function useInvitePreview(initialText: string | undefined) {
  const { remote } = useSession();
  const [state, setState] = useState<PreviewState>(
    initialText ? getRequestState(initialText) : { status: 'idle' },
  );
  const requestedCode = state.status === 'loading' ? state.code : null;

  useEffect(() => {
    if (requestedCode === null) return;
    let isCancelled = false;
    void remote.call(previewInvite, { code: requestedCode }).then((result) => {
      if (isCancelled) return;
      setState(
        result.ok
          ? { status: 'loaded', code: requestedCode, preview: result.value }
          : { status: 'refused', refusal: result.error },
      );
    });
    return () => {
      isCancelled = true;
    };
  }, [remote, requestedCode]);

  return {
    state,
    loadPreview: (text: string) => setState(getRequestState(text)),
    clearPreview: () => setState({ status: 'idle' }),
  };
}
