import type { Area } from '@storm/core/geo/geometry';
import { toInstant } from '@storm/core/time';
import type { County } from '@storm/florida/counties';
import { NWS_API } from '../../formats/nws/api.ts';
import { officeOf, zoneAddress, zoneCode } from '../../zones/nws/zones.drill.ts';

export interface DrillMessage {
  event: string;
  severity: 'Extreme' | 'Severe' | 'Moderate';
  /** Such as `TO.W`. */
  code: string;
  number: number;
  action: 'NEW' | 'CON' | 'CAN';
  /** Whether it names counties or forecast zones. */
  kind: 'county' | 'forecast';
  counties: County[];
  geometry?: Area;
  sent: number;
  expires: number;
  untilFurtherNotice?: boolean;
  description: string;
  instruction?: string;
  parameters?: Record<string, readonly string[]>;
}

const NO_TIME = '000000T0000Z';
const vtecTime = (time: number): string => `${toInstant(time).replace(/[-:]/g, '').slice(2, 13)}Z`;

/** Wraps as the weather service does, so that the drill shows the app undoing it. */
const hardWrap = (text: string): string => text.replace(/(?=.{69})(.{1,68}) /g, '$1\n');

/** A feature of api.weather.gov's alert list. */
export function toFeature(message: DrillMessage): object {
  const { event, code, action, kind, counties, sent, expires, untilFurtherNotice } = message;
  const office = officeOf(counties[0]!);
  const series = `K${office.id}.${code}.${String(message.number).padStart(4, '0')}`;
  const period = `${action === 'NEW' ? vtecTime(sent) : NO_TIME}-${untilFurtherNotice ? NO_TIME : vtecTime(expires)}`;
  const id = `urn:drill:${series}.${counties[0]!.fips}.${sent}`;
  return {
    id: `${NWS_API}/alerts/${id}`,
    type: 'Feature',
    geometry: message.geometry ?? null,
    properties: {
      id,
      areaDesc: counties.map(({ name }) => `${name}, FL`).join('; '),
      geocode: {
        SAME: counties.map(({ fips }) => `0${fips}`),
        UGC: counties.map((county) => zoneCode(kind, county)),
      },
      affectedZones: counties.map((county) => zoneAddress(kind, county)),
      references: [],
      sent: toInstant(sent),
      effective: toInstant(sent),
      onset: toInstant(sent),
      expires: toInstant(expires),
      ends: untilFurtherNotice ? null : toInstant(expires),
      status: 'Actual',
      messageType: { NEW: 'Alert', CON: 'Update', CAN: 'Cancel' }[action],
      severity: message.severity,
      event,
      senderName: office.name,
      headline: `DRILL: ${event} issued by ${office.name}`,
      description: hardWrap(`...THIS IS A DRILL. THE WEATHER IS MADE UP...\n\n${message.description}`),
      instruction: message.instruction ? hardWrap(message.instruction) : null,
      parameters: { 'EAS-ORG': ['WXR'], VTEC: [`/O.${action}.${series}.${period}/`], ...message.parameters },
    },
  };
}
