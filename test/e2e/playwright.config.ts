import { defineConfig } from '@playwright/test';
import { browserConfig } from './support/config';

export default defineConfig(browserConfig, { testMatch: '*.spec.ts', fullyParallel: true, workers: 2 });
