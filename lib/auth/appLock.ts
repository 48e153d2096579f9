import type { AppStateStatus } from 'react-native';

/** A photo picker or a payment app puts the app in the background, so a short absence does not lock it. */
export const LOCK_TIMEOUT_MS = 30_000;

export interface LockState {
  /** Whether authentication is required. */
  isLocked: boolean;
  isForeground: boolean;
  backgroundedAt: number | null;
}

export type LockEvent =
  | { type: 'appStateChanged'; appState: AppStateStatus; now: number; isEnabled: boolean }
  | { type: 'authenticated' };

export const createLockState = (isEnabled: boolean): LockState => ({
  isLocked: isEnabled,
  isForeground: true,
  backgroundedAt: null,
});

export function reduceLockState(state: LockState, event: LockEvent): LockState {
  if (event.type === 'authenticated') return { ...state, isLocked: false, backgroundedAt: null };

  const { appState, now, isEnabled } = event;
  if (appState === 'background')
    return { ...state, isForeground: false, backgroundedAt: state.backgroundedAt ?? now };
  // iOS reports `inactive` in the app switcher and during the Face ID prompt.
  if (appState !== 'active') return { ...state, isForeground: false };

  const elapsedMs = now - (state.backgroundedAt ?? now);
  // A negative duration means that the system clock was set back.
  const hasTimedOut = elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < 0;
  return { isLocked: isEnabled && (state.isLocked || hasTimedOut), isForeground: true, backgroundedAt: null };
}
