import { registerRootComponent } from 'expo';
import { getReactNativePersistence } from 'firebase/auth';
import { App } from './App';
import { operatorSchema } from '@/core/privacy/operator';
import { phoneServices } from '@/lib/device/phone';
import type { Services } from '@/lib/services';

const services: Services = {
  ...phoneServices,
  operator: operatorSchema.parse({
    name: process.env.EXPO_PUBLIC_OPERATOR_NAME,
    address: process.env.EXPO_PUBLIC_OPERATOR_ADDRESS,
    email: process.env.EXPO_PUBLIC_OPERATOR_EMAIL,
  }),
  firebase: {
    persistence: getReactNativePersistence,
    linkOrigin: `https://${process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN}`,
    options: {
      apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
      projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      authDomain: process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
    },
  },
};

registerRootComponent(() => <App services={services} />);
