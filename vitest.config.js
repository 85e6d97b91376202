import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{backend,common}/**/*.test.js'],
    testTimeout: 120_000,
    hookTimeout: 180_000,
  },
});
