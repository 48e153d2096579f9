import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Stop } from '@/lib/clock';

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

export function watchConnection(presence: Presence): Connection {
  const store = createStore(() => ({ offline: false }));
  const down = new Set<Link>();
  const listeners = new Set<() => void>();
  const announce = () => [...listeners].forEach((listener) => listener());

  function report(link: Link, up: boolean) {
    if (down.has(link) !== up) return;
    if (up) down.delete(link);
    else down.add(link);
    store.setState({ offline: down.size > 0 });
    if (up) announce();
  }

  const stops = [
    presence.onNetwork((connected) => report('network', connected)),
    presence.onForeground(announce),
  ];

  return {
    store,
    report,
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
