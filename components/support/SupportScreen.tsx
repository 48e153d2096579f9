import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useLeaveGuard } from '@/components/common/useLeaveGuard';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { FormError } from '@/components/ui/FormError';
import { Hero } from '@/components/ui/Hero';
import { Body, Footer, Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import type { RefusalCode } from '@/core/refusal';
import {
  MAX_SUPPORT_MESSAGE_LENGTH,
  MAX_SUPPORT_REQUESTS_PER_DAY,
  SUPPORT_TOPICS,
} from '@/core/support/requests';
import { usePlan, useSession, useUser } from '@/lib/session/hooks';
import { submitSupportDraft, type SupportDraft } from '@/lib/support/requests';
import { SupportHistory } from './SupportHistory';

export function SupportScreen() {
  const { t } = useTranslation();
  const { remote, newId } = useSession();
  const { email } = useUser();
  const { pro } = usePlan();
  const showToast = useToast();
  const [draft, setDraft] = useState<SupportDraft>(() => ({
    requestId: newId(),
    topic: 'question',
    message: '',
  }));
  const [errorCode, setErrorCode] = useState<RefusalCode | 'empty'>();
  const messageLength = draft.message.trim().length;
  const excessLength = messageLength - MAX_SUPPORT_MESSAGE_LENGTH;
  const guard = useLeaveGuard(messageLength > 0);

  /** A retry of an unchanged draft reuses its `requestId`, so a lost response cannot create a duplicate. */
  function updateDraft(patch: Partial<SupportDraft>) {
    setDraft({ ...draft, ...patch, requestId: newId() });
    setErrorCode(undefined);
  }

  async function handleSend() {
    if (messageLength === 0) return setErrorCode('empty');
    const result = await submitSupportDraft(remote, draft);
    if (!result.ok) return setErrorCode(result.error.code);
    updateDraft({ message: '' });
    Keyboard.dismiss();
    showToast({ text: t('settings.support.sent') });
  }

  function getFieldError() {
    if (excessLength > 0) return t('settings.support.tooLong', { count: excessLength });
    return errorCode === 'empty' ? t('settings.support.empty') : undefined;
  }

  function getRequestError() {
    if (errorCode === undefined || errorCode === 'empty') return undefined;
    if (errorCode === 'tooManyTries')
      return t('settings.support.dailyLimit', { max: MAX_SUPPORT_REQUESTS_PER_DAY });
    return t(`refusals.${errorCode}`);
  }

  return (
    <Screen>
      <Hero title={t('settings.support.title')}>
        <Text variant="caption" ink="hero-muted">
          {t(pro ? 'settings.support.proIntro' : 'settings.support.intro')}
        </Text>
      </Hero>
      <Body>
        <Section title={t('settings.support.topic')}>
          <View className="flex-row flex-wrap gap-x-2">
            {SUPPORT_TOPICS.map((topic) => (
              <Chip
                key={topic}
                label={t(`settings.support.topics.${topic}`)}
                selected={topic === draft.topic}
                onPress={() => updateDraft({ topic })}
              />
            ))}
          </View>
        </Section>
        <Field
          multiline
          label={t('settings.support.message')}
          hint={t('settings.support.replyHint', { email })}
          error={getFieldError()}
          value={draft.message}
          onChangeText={(message) => updateDraft({ message })}
        />
        <SupportHistory />
      </Body>
      <Footer>
        <FormError message={getRequestError()} />
        <Button
          icon="paper-plane-outline"
          label={t('settings.support.send')}
          disabled={excessLength > 0}
          onPress={handleSend}
        />
      </Footer>
      {guard.prompt}
    </Screen>
  );
}
