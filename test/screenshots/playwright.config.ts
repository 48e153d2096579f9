import { defineConfig } from '@playwright/test';
import { browserConfig } from '../e2e/support/config';

export default defineConfig(browserConfig, {
  testMatch: '*.shots.ts',
  fullyParallel: true,
  workers: '75%',
  timeout: 600_000,
});
