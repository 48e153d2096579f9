import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReauthenticationForm } from '@/components/auth/ReauthenticationForm';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field, FieldError } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Body, Footer } from '@/components/ui/Screen';
import { CONFIRMATION_WORD } from '@/core/account/deletion';
import type { RefusalCode } from '@/core/refusal';
import { useRuntime } from '@/lib/app/hooks';
import { hasRecentSignIn } from '@/lib/auth/reauthenticate';
import { isUnsent } from '@/lib/outbox/item';
import { requestAccountDeletion } from '@/lib/privacy/deletion';
import { useOffline, useOutbox, useSession, useUser } from '@/lib/session/hooks';
import { StoreSubscriptionNotice } from './DeletionReview';
import { TopicRow } from './TopicRow';

/** The last step of a deletion: a recent sign-in, then the typed confirmation. */
export function DeletionConfirmation() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const session = useSession();
  const { email, deletedAt } = useUser();
  const isOffline = useOffline();
  const unsentCount = useOutbox().filter(isUnsent).length;
  const [isAuthenticated, setIsAuthenticated] = useState(() => hasRecentSignIn(runtime));
  const [confirmation, setConfirmation] = useState('');
  const [refusalCode, setRefusalCode] = useState<RefusalCode>();
  const errorCode = isOffline ? 'offline' : refusalCode;

  async function handleDeletePress() {
    setRefusalCode(undefined);
    const result = await requestAccountDeletion(session);
    if (result.ok) return;
    if (result.error.code === 'recentSignInNeeded') setIsAuthenticated(false);
    else setRefusalCode(result.error.code);
  }

  if (!isAuthenticated) {
    return (
      <Body>
        <Card className="p-3.5">
          <ReauthenticationForm onConfirmed={() => setIsAuthenticated(true)} />
        </Card>
      </Body>
    );
  }

  return (
    <>
      <Body>
        <Card>
          <TopicRow
            icon="trash-outline"
            tone="bad"
            title={t('privacy.deletion.final.title')}
            body={t('privacy.deletion.final.body', { email })}
          />
        </Card>
        <Field
          label={t('privacy.deletion.confirmLabel', { word: CONFIRMATION_WORD })}
          value={confirmation}
          onChangeText={setConfirmation}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
        {unsentCount > 0 && (
          <Notice
            tone="bad"
            icon="cloud-offline-outline"
            text={t('privacy.deletion.unsent', { count: unsentCount })}
          />
        )}
        <StoreSubscriptionNotice />
      </Body>
      <Footer>
        <FieldError text={errorCode && t(`refusals.${errorCode}`)} />
        <Button
          variant="danger"
          label={t('privacy.deletion.confirm')}
          disabled={confirmation.trim() !== CONFIRMATION_WORD || isOffline || deletedAt !== null}
          onPress={handleDeletePress}
        />
      </Footer>
    </>
  );
}
