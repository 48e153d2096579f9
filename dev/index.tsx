import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { App } from '@/App';
import { phoneServices } from '@/lib/device/phone';
import type { Services } from '@/lib/services';
import { baselines } from './baselines';
import { browserServices } from './browser';
import { expose } from './controls';
import { emulated, emulatedFirebase, signInAs } from './emulated';
import { DevFrame } from './panel/DevFrame';
import { localBilling } from './standins/billing';
import { localMediaStore } from './standins/media';
import { localPush } from './standins/push';
import { switches, withSwitches } from './switches';

const device = withSwitches(Platform.OS === 'web' ? browserServices() : phoneServices);

const services: Services = {
  ...device,
  firebase: emulatedFirebase,
  operator: { name: 'Example Ltd', address: '1 Example Street, Milan, Italy', email: 'privacy@example.com' },
  billing: localBilling(device),
  push: localPush(device),
  media: localMediaStore(device),
};

expose({ baselines, emulated, router, services, signInAs, switches });

registerRootComponent(() => (
  <DevFrame>
    <App services={services} />
  </DevFrame>
));
