import { defineConfig } from 'vitest/config';

// For workspaces without a config of their own. No test is timed: limits only end one that hangs.
export default defineConfig({ test: { testTimeout: 120_000, hookTimeout: 300_000 } });
