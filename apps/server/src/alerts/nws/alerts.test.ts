import { expect, test } from 'vitest';
import { feature, NOW } from '../../../test/alerts.ts';
import { readAlertList } from './alert-list.ts';
import { nwsAlertSource } from './alerts.ts';

function poll(mode, features) {
  const source = nwsAlertSource({
    read: async (reply) => readAlertList(reply),
    ipaws: () => ({ entries: [], carried: [] }),
    lastReadAt: () => NOW,
    mode,
  });
  const upstream = { bytes: async () => Buffer.from(JSON.stringify({ features })) };
  return source.poll({ upstream, now: NOW, reject: () => undefined });
}

test("the real service's empty list is a failure, and a mirror's is a quiet day", async () => {
  await expect(poll('live', [])).rejects.toThrow('api.weather.gov sent an empty national list');
  expect((await poll('live', [feature()])).entries).toHaveLength(1);
  expect((await poll('replay', [])).entries).toEqual([]);
});
