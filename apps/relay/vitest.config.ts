import { defineConfig } from 'vitest/config';

// Tests start the whole stack, and the first to run may have to build the sample bundle.
export default defineConfig({ test: { testTimeout: 120_000, hookTimeout: 300_000 } });
