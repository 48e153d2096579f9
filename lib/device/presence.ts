import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import type { Presence } from '@/lib/sync/connection';

export const phonePresence: Presence = {
  onNetwork(listener) {
    const report = ({ isConnected }: NetworkState) => listener(isConnected !== false);
    void getNetworkStateAsync().then(report);
    const subscription = addNetworkStateListener(report);
    return () => subscription.remove();
  },
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
    return () => subscription.remove();
  },
};
