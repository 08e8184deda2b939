import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['__tests__/**/*.test.ts'],
    globalSetup: '__tests__/support/globalSetup.ts',
    // Several tests wait for a real database timeout or start a child process.
    testTimeout: 30_000,
    hookTimeout: 30_000,
  },
});
