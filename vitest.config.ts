import { defaultExclude, defineConfig } from 'vitest/config';

const everyTest = ['{packages/*,apps/server,apps/console}/{src,test}/**/*.test.ts'];
const recorded = '**/*.recorded.test.ts';
const postgresOnly = '**/*.postgres.test.ts';
// Loading the server anew for each file would double the time, and no module keeps state between tests.
const shared = {
  isolate: false,
  restoreMocks: true,
  testTimeout: 120_000,
  hookTimeout: 120_000,
};

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: everyTest,
          exclude: [...defaultExclude, recorded, postgresOnly],
          ...shared,
        },
      },
      { test: { name: 'recorded', include: [`{packages,apps}/${recorded}`], ...shared } },
      {
        test: {
          name: 'postgres',
          include: ['apps/server/**/*.store.test.ts', `apps/server/${postgresOnly}`],
          globalSetup: 'apps/server/test/postgres-setup.ts',
          ...shared,
        },
      },
    ],
  },
});
