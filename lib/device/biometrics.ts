import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';

export interface Biometrics {
  isAvailable(): Promise<boolean>;
  authenticate(prompt: string): Promise<boolean>;
}

export const phoneBiometrics: Biometrics = {
  isAvailable: isEnrolledAsync,
  authenticate: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
};
