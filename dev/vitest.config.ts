import { defineConfig } from 'vitest/config';

// The first test to run may have to build the sample bundle.
export default defineConfig({ test: { testTimeout: 60_000, hookTimeout: 180_000 } });
