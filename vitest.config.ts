import { defaultExclude, defineConfig } from 'vitest/config';

const everyTest = ['{packages/*,apps/server,apps/console}/{src,test}/**/*.test.ts'];
const recorded = '**/*.recorded.test.ts';
const postgresOnly = '**/*.postgres.test.ts';
const patience = { testTimeout: 60_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: everyTest,
          exclude: [...defaultExclude, recorded, postgresOnly],
          ...patience,
        },
      },
      { test: { name: 'recorded', include: [`{packages,apps}/${recorded}`], ...patience } },
      {
        test: {
          name: 'postgres',
          include: ['apps/server/**/*.store.test.ts', `apps/server/${postgresOnly}`],
          globalSetup: 'apps/server/test/postgres-setup.ts',
          ...patience,
        },
      },
    ],
  },
});
