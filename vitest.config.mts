import { defineConfig } from 'vitest/config';

const suite = (name: string, testTimeout: number) => ({
  test: { name, include: [`test/${name}/**/*.test.ts`], testTimeout, hookTimeout: 60_000 },
});

export default defineConfig({
  test: { projects: [suite('unit', 60_000), suite('rules', 60_000), suite('functions', 120_000)] },
});
