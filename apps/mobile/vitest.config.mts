import { defineConfig } from 'vitest/config';

// Plain logic runs here. Tests that need React Native end in .test.tsx and run under Jest.
export default defineConfig({ test: { include: ['**/*.test.ts'], testTimeout: 120_000 } });
