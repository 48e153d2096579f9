import { phoneBiometrics, type Biometrics } from '@/lib/device/biometrics';

export const browserBiometrics = (): Biometrics => phoneBiometrics;
