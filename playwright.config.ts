import {availableParallelism} from 'node:os';
import {defineConfig} from '@playwright/test';
import {findChromium} from './dev/host/chromium';

export default defineConfig({
  testDir: 'test/browser',
  timeout: 120_000,
  expect: {timeout: 15_000},
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(3, Math.ceil(availableParallelism() * 0.75)),
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium(), args: ['--disable-quic', '--disable-gpu']},
  },
});
