import { phoneDisplay, type Display } from '@/lib/device/display';

export const browserDisplay = (): Display => phoneDisplay;
