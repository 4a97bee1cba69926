import { groupBy } from '@storm/core/group-by';
import { SOUND_OF_TONE } from '@storm/core/push/kinds';
import { z } from 'zod';
import { chunksOf } from '../support.ts';
import {
  GONE,
  interruptionLevel,
  unanswered,
  type Answer,
  type Outcome,
  type Outgoing,
  type Provider,
} from './provider.ts';
import type { Transport } from './transports.ts';

const API = 'https://exp.host/--/api/v2/push';

export interface ExpoSettings {
  accessToken: string | undefined;
  perSecond: number;
  criticalAlerts: boolean;
}

type Message = { to: string; [field: string]: unknown };

/** A ticket or a receipt. Read by hand, since there is one for every push. */
interface Ticket {
  status?: unknown;
  id?: unknown;
  details?: { error?: unknown };
}

const Refusal = z.object({
  errors: z.tuple([z.object({ code: z.string(), details: z.unknown().optional() })], z.unknown()),
});
const TokensByProject = z.record(z.string(), z.array(z.string()));
const Receipts = z.object({ data: z.record(z.string(), z.custom<Ticket | null>()) });

function outcomeOf(ticket: Ticket | null): Outcome {
  if (ticket?.status === 'ok')
    return { result: 'sent', ticket: typeof ticket.id === 'string' ? ticket.id : undefined };
  const reason = typeof ticket?.details?.error === 'string' ? ticket.details.error : 'an error ticket';
  if (reason === 'DeviceNotRegistered') return GONE;
  if (reason === 'MessageRateExceeded') return { result: 'retry', reason };
  return { result: 'refused', reason, isOurFault: /^(InvalidCredentials|MismatchSenderId)$/.test(reason) };
}

function messageOf(
  { to, title, subtitle, body, data, tone, collapseId, ttlSeconds }: Outgoing,
  criticalAlerts: boolean,
): Message {
  const level = interruptionLevel(tone, criticalAlerts);
  const name = SOUND_OF_TONE[tone];
  return {
    to,
    data,
    title,
    subtitle,
    body,
    ttl: ttlSeconds,
    priority: 'high',
    sound: level === 'critical' ? { critical: true, name, volume: 1 } : name,
    channelId: tone,
    interruptionLevel: level,
    collapseId,
    tag: collapseId,
  };
}

/** By project where Expo says which token belongs to which, and otherwise in halves. */
function split(messages: Message[], details: unknown): Message[][] {
  const projects = Object.values(TokensByProject.safeParse(details).data ?? {});
  const groups = groupBy(messages, ({ to }) => projects.findIndex((tokens) => tokens.includes(to)));
  return groups.size > 1 ? [...groups.values()] : chunksOf(messages, Math.ceil(messages.length / 2));
}

export function expoProvider(
  transport: Transport,
  { accessToken, perSecond, criticalAlerts }: ExpoSettings,
): Provider {
  const headers = {
    'content-type': 'application/json',
    ...(accessToken && { authorization: `Bearer ${accessToken}` }),
  };
  const post = (path: string, json: Buffer): Promise<Answer> =>
    transport.post(`${API}/${path}`, headers, json);

  async function attempt(request: Buffer, count: number): Promise<Outcome[]> {
    const { status, json, retryAfterMs } = await post('send', request);
    const tickets = (json as { data?: unknown } | null | undefined)?.data;
    if (status === 200 && Array.isArray(tickets) && tickets.length === count) return tickets.map(outcomeOf);

    const refusal = Refusal.safeParse(json).data?.errors[0];
    const reason = refusal?.code ?? `HTTP ${status}`;
    if (status !== 400)
      return Array(count).fill({ result: 'retry', reason, afterMs: retryAfterMs, overQuota: status === 429 });
    if (count === 1) return [{ result: 'refused', reason }];
    // Anyone can register a token, and one bad or foreign token fails the whole request.
    const messages: Message[] = JSON.parse(String(request));
    const groups = split(messages, refusal?.details);
    const outcomes = await Promise.all(groups.map(send));
    const [regrouped, inThatOrder] = [groups.flat(), outcomes.flat()];
    return messages.map((message) => inThatOrder[regrouped.indexOf(message)]!);
  }

  /** Only bytes wait for the answer. The collector would copy the pushes themselves again and again. */
  function send(messages: Message[]): Promise<Outcome[]> {
    const count = messages.length;
    return attempt(Buffer.from(JSON.stringify(messages)), count).catch((error: unknown) =>
      Array(count).fill(unanswered(error)),
    );
  }

  async function receiptsFor(ids: string[]): Promise<Map<string, Outcome>> {
    const { status, json } = await post('getReceipts', Buffer.from(JSON.stringify({ ids })));
    if (status !== 200) throw new Error(`Expo answered ${status}`);
    return new Map(
      Object.entries(Receipts.parse(json).data).map(([id, receipt]) => [id, outcomeOf(receipt)]),
    );
  }

  return {
    name: 'expo',
    perSecond,
    accepts: (token) => /^Expo(nent)?PushToken\[[!-~]{1,200}\]$/.test(token),
    send: (pushes) => send(pushes.map((push) => messageOf(push, criticalAlerts))),
    receiptsFor,
    async check() {
      await receiptsFor(['00000000-0000-4000-8000-000000000000']);
      return 'answered a request for receipts';
    },
  };
}
