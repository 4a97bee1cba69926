import { z } from 'zod';
import { readXml, repeated } from '../../formats/xml.ts';
import type { Message } from '../message.ts';
import { MOST_POINTS } from '../polygon.ts';
import { readEach, type Unread } from '../unread.ts';
import { CapAlert } from './cap-alert.ts';
import { isFromWeatherService, readCarried } from './carried.ts';
import { blockReadersOf } from './local.ts';

const Feed = z.object({ alerts: z.union([z.literal(''), z.object({ alert: repeated(CapAlert) })]) });

/** Room for the most points at a double's full precision. */
const LONGEST_POLYGON = 40 * MOST_POINTS;

export interface IpawsFeed {
  /** Local authorities'. */
  messages: Message[];
  unread: Unread[];
  /** The weather service's. */
  carried: Message[];
}

/** One oversized polygon must not take the feed past the limit for XML. */
const withoutOversizedPolygons = (xml: string): string =>
  xml.replace(/(?<=<(?:\w+:)?polygon>)[^<]+/g, (points) => (points.length > LONGEST_POLYGON ? '' : points));

export function readIpawsFeed(reply: Uint8Array): IpawsFeed {
  const feed = Feed.safeParse(readXml(withoutOversizedPolygons(new TextDecoder().decode(reply))));
  if (!feed.success) throw new Error('apps.fema.gov sent something other than a list of alerts');
  const alerts = feed.data.alerts ? feed.data.alerts.alert : [];
  const blocks = alerts.filter((alert) => !isFromWeatherService(alert)).flatMap(blockReadersOf);
  // These are used only while the weather service's answers are not fresh anyway.
  const { messages: carried } = readEach(alerts.filter(isFromWeatherService), readCarried);
  return { ...readEach(blocks, (read) => read()), carried };
}
