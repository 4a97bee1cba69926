import { referencedIds } from '../../formats/cap.ts';
import type { Message } from '../message.ts';
import { readFeature } from '../nws/feature.ts';
import { areaDescOf, geocodesOf, geometryOf, valuesOf, type CapAlert } from './cap-alert.ts';

export const isFromWeatherService = ({ sender }: CapAlert): boolean => sender === 'w-nws.webmaster@noaa.gov';

/** Reads a weather service message as its own list would give it. Only a VTEC code ties the two together. */
export function readCarried({
  identifier,
  sent,
  status,
  msgType,
  references,
  info: blocks,
}: CapAlert): Message | undefined {
  const info = blocks.find(({ language }) => !/^es/i.test(language));
  if (!info || !valuesOf(info.parameter, 'VTEC').length) return undefined;
  const names = info.parameter.map(({ valueName }) => valueName);
  return readFeature({
    geometry: geometryOf(info),
    properties: {
      ...info,
      id: identifier,
      sent,
      status,
      messageType: msgType,
      ends: valuesOf(info.parameter, 'eventEndingTime')[0],
      areaDesc: areaDescOf(info),
      geocode: { UGC: geocodesOf(info, 'UGC'), SAME: geocodesOf(info, 'SAME') },
      references: referencedIds(references).map((id) => ({ identifier: id })),
      parameters: Object.fromEntries(names.map((name) => [name, valuesOf(info.parameter, name)])),
    },
  });
}
