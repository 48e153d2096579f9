import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, Text, View } from 'react-native';

const SWITCH_TRACK_COLORS = { false: '#8A849C', true: '#7FD1C7' };

export function PanelSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={panelStyles.section}>
      <Text style={panelStyles.title}>{title}</Text>
      {children}
    </View>
  );
}

export const PanelText = ({ children }: { children: ReactNode }) => (
  <Text style={panelStyles.text}>{children}</Text>
);

export const PanelRow = ({ children }: { children: ReactNode }) => (
  <View style={panelStyles.row}>{children}</View>
);

export function PanelButton({ label, onPress }: { label: string; onPress(): unknown }) {
  const [problem, setProblem] = useState('');
  const press = async () => {
    setProblem('');
    await onPress();
  };
  return (
    <Pressable
      role="button"
      onPress={() => press().catch((error: unknown) => setProblem(` (${String(error)})`))}
      style={panelStyles.button}
    >
      <PanelText>{label + problem}</PanelText>
    </Pressable>
  );
}

export function PanelSwitch({
  label,
  on,
  onChange,
}: {
  label: string;
  on: boolean;
  onChange(on: boolean): void;
}) {
  return (
    <PanelRow>
      <Switch aria-label={label} value={on} trackColor={SWITCH_TRACK_COLORS} onValueChange={onChange} />
      <PanelText>{label}</PanelText>
    </PanelRow>
  );
}

export const panelStyles = StyleSheet.create({
  section: { gap: 8 },
  title: {
    color: '#A9A4B8',
    fontSize: 11,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  text: { color: '#F3F1F7', fontSize: 13, flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  button: { backgroundColor: '#3B3650', borderRadius: 8, paddingHorizontal: 12, paddingVertical: 9 },
  input: { backgroundColor: '#121016', borderRadius: 8, color: '#F3F1F7', fontSize: 13, padding: 9 },
});
