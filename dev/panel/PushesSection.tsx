import { router } from 'expo-router';
import { useStore } from 'zustand';
import { emulated } from '../emulated';
import { receivedPushes } from '../standins/push';
import { PanelButton, PanelSection, PanelText } from './parts';

const VISIBLE_COUNT = 8;

export function PushesSection() {
  const { userId } = useStore(emulated);
  const messages = useStore(receivedPushes).messages.filter((message) => message.userId === userId);
  return (
    <PanelSection title="Pushes received">
      {messages.length === 0 && (
        <PanelText>
          Turn notifications on in the app, then add an expense as another member in a private window.
        </PanelText>
      )}
      {messages
        .slice(-VISIBLE_COUNT)
        .reverse()
        .map(({ id, title, body, path }) => (
          <PanelButton key={id} label={`${title}\n${body}`} onPress={() => router.push(path)} />
        ))}
    </PanelSection>
  );
}
