/// <reference types="expo/types" />
/// <reference types="uniwind/types" />
import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// Exported by the SDK's React Native build, and missing from its default types.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
