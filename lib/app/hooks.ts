import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Preferences } from './preferences';
import type { Runtime } from './runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime needs the app’s providers above it.');
  return runtime;
}

export const useServices = () => useRuntime().services;

export const useIdentity = () => useStore(useRuntime().identity.store);

export const usePreference = <Name extends keyof Preferences>(name: Name) =>
  useStore(useRuntime().preferences, (preferences) => preferences[name]);
