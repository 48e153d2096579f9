import type { Display } from '@/lib/device/display';
import { expose } from '../controls';

/** A browser cannot set the brightness, so this records the requested mode in `window.quotino.isCheckoutMode`. */
export const browserDisplay = (): Display => ({
  setCheckoutMode: async (isCheckoutMode) => expose({ isCheckoutMode }),
});
