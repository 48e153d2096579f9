import { useState } from 'react';
import { TextInput } from 'react-native';
import { addDays, isDay } from '@/core/days/day';
import { localDay } from '@/core/days/format';
import { runBillingForDay } from '../billingRun';
import { callDev } from '../emulated';
import { PanelButton, PanelRow, PanelSection, panelStyles, PanelText } from './parts';

const DAY_STEPS = [7, 30];

export function BillingRunSection() {
  const [day, setDay] = useState(() => localDay(Date.now()));
  const [resultText, setResultText] = useState('');

  async function handleRunPress() {
    setResultText('');
    const { expenseCount, failureCount } = await callDev(runBillingForDay, { day });
    setResultText(`Run for ${day}. Expenses added: ${expenseCount}. Failures: ${failureCount}.`);
  }

  return (
    <PanelSection title="Subscription billing">
      <TextInput aria-label="Billing date" value={day} onChangeText={setDay} style={panelStyles.input} />
      {isDay(day) ? (
        <PanelRow>
          <PanelButton label="Run billing" onPress={handleRunPress} />
          {DAY_STEPS.map((dayCount) => (
            <PanelButton
              key={dayCount}
              label={`+${dayCount} days`}
              onPress={() => setDay(addDays(day, dayCount))}
            />
          ))}
        </PanelRow>
      ) : (
        <PanelText>Enter a date as YYYY-MM-DD.</PanelText>
      )}
      {resultText !== '' && <PanelText>{resultText}</PanelText>}
    </PanelSection>
  );
}
