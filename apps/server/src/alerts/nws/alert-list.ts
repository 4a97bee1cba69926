import { z } from 'zod';
import { CapTime } from '../../formats/cap.ts';
import { parseReply } from '../../formats/nws/api.ts';
import type { Message } from '../message.ts';
import { readEach, type Unread } from '../unread.ts';
import { readFeature } from './feature.ts';

const List = z.object({ features: z.array(z.unknown()), updated: CapTime.nullable().catch(null) });

export interface AlertList {
  /** When the list last changed, which on a quiet night is long before it was sent. */
  updated: number | null;
  messages: Message[];
  unread: Unread[];
}

export function readAlertList(reply: Uint8Array): AlertList {
  const list = List.safeParse(parseReply(reply));
  if (!list.success) throw new Error('api.weather.gov sent something other than a list of alerts');
  const { features, updated } = list.data;
  return { updated: updated ? Date.parse(updated) : null, ...readEach(features, readFeature) };
}
