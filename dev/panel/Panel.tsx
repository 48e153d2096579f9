import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { DEMO_PEOPLE, TEST_PASSWORD } from '../demo/people';
import { emulated, signInAs } from '../emulated';
import { switches } from '../switches';
import { BillingRunSection } from './BillingRunSection';
import { BillingSection } from './BillingSection';
import { MailSection } from './MailSection';
import { PanelButton, PanelRow, PanelSection, PanelSwitch, PanelText } from './parts';
import { PushesSection } from './PushesSection';
import { UploadsSection } from './UploadsSection';

export function Panel() {
  const { offline, diskFull } = useStore(switches);
  const { userId } = useStore(emulated);
  return (
    <ScrollView testID="dev-panel" contentContainerStyle={{ gap: 22, padding: 20 }}>
      <PanelSection title="Sign in as">
        <PanelRow>
          {DEMO_PEOPLE.map((person) => (
            <PanelButton
              key={person.userId}
              label={person.name + (person.userId === userId ? ' ✓' : '')}
              onPress={() => signInAs(person.userId)}
            />
          ))}
        </PanelRow>
        <PanelText>
          Or type {DEMO_PEOPLE[0].email} and {TEST_PASSWORD}
        </PanelText>
      </PanelSection>
      <PanelSection title="Faults">
        <PanelSwitch label="Go offline" on={offline} onChange={(on) => switches.setState({ offline: on })} />
        <PanelSwitch label="Full disk" on={diskFull} onChange={(on) => switches.setState({ diskFull: on })} />
      </PanelSection>
      <MailSection />
      {userId && (
        <>
          <BillingSection />
          <UploadsSection />
          <BillingRunSection />
          <PushesSection />
        </>
      )}
    </ScrollView>
  );
}
