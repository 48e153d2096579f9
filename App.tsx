import './global.css';
// Hermes has no `Intl.PluralRules`. The forced variant skips a locale match over every CLDR language at start-up.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import '@formatjs/intl-pluralrules/locale-data/it.js';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Providers } from '@/components/shell/Providers';
import type { Services } from '@/lib/services';

void preventAutoHideAsync();

const routes = require.context('./app', true, /^(?!.*\.test\.).*\.tsx?$/);

export function App({ services }: { services: Services }) {
  return (
    <Providers services={services}>
      <ExpoRoot context={routes} />
    </Providers>
  );
}
