import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { defineConfig } from 'vitest/config';

const createProject = (name: string, timeout: number) => ({
  resolve: { alias: { '@': join(import.meta.dirname, 'src'), '~': import.meta.dirname } },
  test: {
    name,
    include: [`test/${name}/**/*.test.ts`],
    testTimeout: timeout,
    hookTimeout: timeout,
  },
});

export default defineConfig({
  test: {
    // The default uses one worker on two cores.
    maxWorkers: Math.min(availableParallelism(), 4),
    projects: [
      createProject('unit', 120_000),
      createProject('rules', 300_000),
      createProject('functions', 120_000),
      createProject('firefox', 900_000),
      createProject('release', 2_400_000),
    ],
  },
});
