import { phonePresence } from '@/lib/device/presence';
import type { DeviceServices } from '@/lib/services';
import { browserBiometrics } from './biometrics';
import { preserveCoveredScreenLayout } from './coveredScreens';
import { serveDecoderLocally } from './decoder';
import { browserDisplay } from './display';
import { browserFiles } from './files';
import { browserNotifier } from './notifier';
import { browserSharing } from './sharing';
import { skipNetworkProbe } from './stayLocal';
import { browserSecrets, browserStorage } from './storage';

/** What a phone has and a browser lacks. */
export function browserServices(): DeviceServices {
  skipNetworkProbe();
  serveDecoderLocally();
  preserveCoveredScreenLayout();
  return {
    storage: browserStorage(),
    secrets: browserSecrets(),
    presence: phonePresence,
    files: browserFiles(),
    sharing: browserSharing(),
    display: browserDisplay(),
    biometrics: browserBiometrics(),
    notifier: browserNotifier(),
    openUrl: async (url) => window.open(url, '_blank', 'noopener'),
  };
}
