import { byNeed, ReadingChange, type InboxItem } from '@storm/core/console/order';
import { CountyFips } from '@storm/core/console/target';
import { versionOf, type Version } from '@storm/core/console/version';
import { ORDERS_KEPT_MS } from '@storm/core/orders/fold';
import type { Reading } from '@storm/core/orders/order';
import { toInstant } from '@storm/core/time';
import { describeReading } from '@storm/strings/order-wording';
import { z } from 'zod';
import type { Evac } from '../evac/index.ts';
import type { Orders } from '../orders/index.ts';
import type { Clock } from '../runtime/clock.ts';
import type { Api } from '../runtime/http/api.ts';
import { HttpError } from '../runtime/http/errors.ts';
import { requireCurrent } from './outdated.ts';
import type { StaffRecords } from './staff-records.ts';
import { accountOf } from './staff/sessions.ts';

interface Subjects {
  orders: Orders;
  evac: Evac;
}

function versionOfReading(reading: Reading, checked: InboxItem['checked']): Version {
  return versionOf([
    { label: 'Reading', text: describeReading(reading) },
    { label: 'A local incident', text: reading.isIncident ? 'Yes' : '' },
    { label: 'Checked by', text: checked?.author ?? '', at: checked?.at },
  ]);
}

export function inboxOf(records: StaffRecords, { orders, evac }: Subjects): InboxItem[] {
  const items = orders.received().map(({ message, order }): InboxItem => {
    const reading = records.get('reading', message.id);
    const checked = reading ? { author: reading.author, at: reading.at } : null;
    return {
      order,
      event: message.event,
      countyFips: message.counties,
      zones: [...new Set(message.counties.flatMap(evac.zonesOf))],
      checked,
      version: versionOfReading(order, checked),
    };
  });
  return items.sort(byNeed);
}

/** Each county message beside our reading of it, for staff to confirm or correct. */
export function serveInbox(api: Api, records: StaffRecords, clock: Clock, subjects: Subjects): void {
  const { evac } = subjects;
  api.get('/inbox', async () => inboxOf(records, subjects));

  api.put('/readings', { schema: { body: ReadingChange } }, async (request, reply) => {
    const { messageId: id, basis, ...reading } = request.body;
    const { username, name } = accountOf(request);
    await records.change(() => {
      const item = inboxOf(records, subjects).find(({ order }) => order.id === id);
      if (!item) throw new HttpError(404, 'not_found', 'That message is no longer in the inbox.');
      const { order, zones, version } = item;
      const known = [...zones, ...order.directives.map(({ zone }) => zone)];
      const stray = reading.directives.find(({ zone }) => zone && !known.includes(zone));
      if (stray)
        throw new HttpError(400, 'invalid_request', `directives: the county has no zone ${stray.zone}.`);

      const checked = { author: name, at: toInstant(clock.now()) };
      requireCurrent(basis, version, { outcome: versionOfReading(reading, checked) });
      const [was, is] = [describeReading(order), describeReading(reading)];
      const value = { messageId: id, ...reading, ...checked };
      return {
        writes: [{ kind: 'reading', id, value, keepUntil: Date.parse(order.issuedAt) + ORDERS_KEPT_MS }],
        log: {
          actor: username,
          action: was === is ? 'Confirmed a reading' : 'Corrected a reading',
          detail: `${order.sender}: ${is} (message ${id})`,
        },
      };
    });
    return reply.code(204).send();
  });

  const byCounty = { schema: { params: z.object({ countyFips: CountyFips }) } };
  api.get('/zones/:countyFips', byCounty, async ({ params }) => evac.zonesOf(params.countyFips));
  api.get('/zone-outlines/:countyFips', byCounty, ({ params: { countyFips } }) =>
    Promise.all(
      evac.zonesOf(countyFips).map(async (zone) => ({ zone, area: await evac.zoneArea(countyFips, [zone]) })),
    ),
  );
}
