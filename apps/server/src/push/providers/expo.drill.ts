import { randomUUID } from 'node:crypto';
import type { DrillPart } from '../../drill/scene.ts';

/** Accepts every push and delivers none. The app hears a drill's pushes through its mailbox. */
export const play: DrillPart = (mirror) => {
  mirror.post<{ Body: unknown[] }>('/exp.host/--/api/v2/push/send', ({ body }) => ({
    data: body.map(() => ({ status: 'ok', id: randomUUID() })),
  }));
  mirror.post<{ Body: { ids: string[] } }>('/exp.host/--/api/v2/push/getReceipts', ({ body }) => ({
    data: Object.fromEntries(body.ids.map((id) => [id, { status: 'ok' }])),
  }));
};
