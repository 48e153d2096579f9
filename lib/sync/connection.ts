import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Stop } from '@/lib/clock';
import type { Remote } from '@/lib/remote/remote';

/** What the device says of itself. */
export interface Presence {
  onNetwork(listener: (connected: boolean) => void): Stop;
  onForeground(listener: () => void): Stop;
}

/** Any one of these being down means offline: a phone can have a network and still get no answer. */
type Link = 'network' | 'listener' | 'calls';

export interface Connection {
  store: StoreApi<{ offline: boolean }>;
  report(link: Link, up: boolean): void;
  /** Fires when a retry has a fresh chance: a link is back, or the app is in front again. */
  onChance(listener: () => void): Stop;
  close(): void;
}

export function watchConnection(presence: Presence, remote: Pick<Remote, 'reconnect'>): Connection {
  const store = createStore(() => ({ offline: false }));
  const downLinks = new Set<Link>();
  const listeners = new Set<() => void>();

  function triggerRetries() {
    if (downLinks.has('listener') && !downLinks.has('network')) remote.reconnect();
    for (const listener of [...listeners]) listener();
  }

  function reportLink(link: Link, isUp: boolean) {
    if (downLinks.has(link) !== isUp) return;
    if (isUp) downLinks.delete(link);
    else downLinks.add(link);
    store.setState({ offline: downLinks.size > 0 });
    if (isUp) triggerRetries();
  }

  const stops = [
    presence.onNetwork((isConnected) => reportLink('network', isConnected)),
    presence.onForeground(triggerRetries),
  ];

  return {
    store,
    report: reportLink,
    onChance(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close() {
      listeners.clear();
      stops.forEach((stop) => stop());
    },
  };
}
