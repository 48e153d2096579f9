import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { getLocales } from 'expo-localization';
import { hide as hideSplash } from 'expo-splash-screen';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaletteProvider } from '@/components/ui/palette';
import { FormatProvider } from '@/components/ui/useFormat';
import { toLocale } from '@/core/locale';
import { followAppearance } from '@/lib/app/appearance';
import { RuntimeContext } from '@/lib/app/hooks';
import { openRuntime, type Runtime } from '@/lib/app/runtime';
import type { Services } from '@/lib/services';
import { createTranslator } from '@/locales';
import { Crash } from './Crash';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

/** Opens the app's storage and fonts behind the splash screen, and provides them to the routes. */
export function Providers({ services, children }: { services: Services; children: ReactNode }) {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const [translator] = useState(() => createTranslator(toLocale(getLocales()[0].languageTag)));
  const [runtime, setRuntime] = useState<Runtime | 'failed'>();

  const open = useCallback(
    () =>
      openRuntime(services, toLocale(translator.language)).then(
        (opened) => {
          followAppearance(opened.preferences, translator);
          setRuntime(opened);
        },
        (error: unknown) => {
          console.error(error);
          setRuntime('failed');
        },
      ),
    [services, translator],
  );
  useEffect(() => void open(), [open]);

  const ready = runtime !== undefined && (fontsLoaded || fontError !== null);
  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);
  if (!ready) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <I18nextProvider i18n={translator}>
        <PaletteProvider>
          <FormatProvider>
            {runtime === 'failed' ? (
              <Crash retry={open} />
            ) : (
              <RuntimeContext value={runtime}>{children}</RuntimeContext>
            )}
          </FormatProvider>
        </PaletteProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}
