import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import type { Presence } from '@/lib/sync/connection';

export const phonePresence: Presence = {
  onNetwork(listener) {
    const reportState = ({ isConnected }: NetworkState) => listener(isConnected !== false);
    const refreshState = () => void getNetworkStateAsync().then(reportState);
    refreshState();
    const subscription = addNetworkStateListener(reportState);
    // Android reports no network while it blocks a background app, and expo-network emits nothing when that ends.
    const stopRefreshing = phonePresence.onForeground(refreshState);
    return () => {
      subscription.remove();
      stopRefreshing();
    };
  },
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
    return () => subscription.remove();
  },
};
