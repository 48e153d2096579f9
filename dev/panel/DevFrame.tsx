import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { Panel } from './Panel';
import { PanelText } from './parts';

const PHONE_WIDTH = 440;
const PANEL_WIDTH = 280;

/** Draws the panel beside a phone-width app. In a narrow window it folds into a strip under the app. */
export function DevFrame({ children }: { children: ReactNode }) {
  const wide = useWindowDimensions().width >= PHONE_WIDTH + 2 * PANEL_WIDTH;
  const [open, setOpen] = useState(false);
  if (globalThis.quotino?.hidePanel) return children;
  return (
    <View style={[styles.frame, wide && styles.wide]}>
      {wide && <View style={styles.side} />}
      <View style={[styles.phone, wide && styles.fixed]}>{children}</View>
      {(wide || open) && (
        <View style={styles.side}>
          <Panel />
        </View>
      )}
      {!wide && (
        <Pressable role="button" onPress={() => setOpen(!open)} style={styles.strip}>
          <PanelText>{open ? 'Hide dev panel' : 'Dev panel'}</PanelText>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: '#24212E' },
  wide: { flexDirection: 'row' },
  side: { flex: 1 },
  phone: { flex: 1, width: '100%', maxWidth: PHONE_WIDTH, marginHorizontal: 'auto', overflow: 'hidden' },
  fixed: { minWidth: PHONE_WIDTH },
  strip: {
    alignItems: 'center',
    paddingTop: 4,
    paddingBottom: 4 + (initialWindowMetrics?.insets.bottom ?? 0),
  },
});
