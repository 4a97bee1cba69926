// The two sources of alerts, and how far each can be trusted at this moment.
import type { WarningAlert } from '@storm/core/alerts/alert';
import type { Freshness } from '@storm/core/freshness';
import { DAY, MINUTE, SECOND, toInstant, type Instant } from '@storm/core/time';
import type { Context } from '../runtime/context.ts';
import { derived } from '../runtime/derived.ts';
import type { Watched } from '../runtime/polling/source.ts';
import { httpUrl, readEnv } from '../runtime/settings.ts';
import type { Alerts } from './alerts.ts';
import { IPAWS_RECENT, ipawsAlertsOf, ipawsSource, type StoredIpaws } from './ipaws/alerts.ts';
import type { Entry } from './ledger.ts';
import { nwsAlertSource, type NwsAlerts } from './nws/alerts.ts';
import { notListed, supersede } from './supersede.ts';
import { UnreadArea, type Unread } from './unread.ts';
import { upgraded } from './upgrade.ts';

type SourceOfAlert = WarningAlert['source'];

export interface Feeds extends Pick<
  Alerts,
  'freshness' | 'isListedSince' | 'localGapUntil' | 'unread' | 'problems'
> {
  /** `nws` includes the weather service's warnings that only IPAWS has brought. */
  ledgers(): { nws: Entry[]; ipaws: Entry[] };
  unreadArea(source: SourceOfAlert): UnreadArea;
  /** This process has just started after downtime, and has yet to hear what has ended meanwhile. */
  isCatchingUp(source: SourceOfAlert): boolean;
  onChange(listener: () => unknown): void;
}

/** A cache's lag. A list read this long after a time shows what was so by then, whatever its stamp. */
const LAG_MS = 2 * MINUTE;
const STUCK_AFTER_MS = 5 * MINUTE;
/** An order for a hurricane comes up to three days before it. */
const GAP_TOLD_FOR_MS = 3 * DAY;
const FIRST_POLL_WITHIN_MS = 30 * SECOND;
const NONE: never[] = [];

function lastReadAt(source: Watched<unknown>): number {
  const { checkedAt } = source.freshness();
  return checkedAt ? Date.parse(checkedAt) : -Infinity;
}

/** The time of the source's last check would let an answer that may lack an alert pass for a current one. */
export function doubted(freshness: Freshness, mayLackAlerts: boolean): Freshness {
  return mayLackAlerts && freshness.state !== 'unavailable' ? { state: 'stale', checkedAt: null } : freshness;
}

export async function watchFeeds(context: Context): Promise<Feeds> {
  const { clock, sources } = context;
  const { IPAWS_URL } = readEnv(context.env, { IPAWS_URL: httpUrl.default(IPAWS_RECENT) });
  // The thread outlives the wait between polls, so that no warning waits for one to start.
  const pool = context.workers<typeof import('./alerts.worker.ts')>('alerts', { idleMs: 2 * MINUTE });
  const localOf = derived(ipawsAlertsOf);
  const local = (): ReturnType<typeof ipawsAlertsOf> => localOf(ipaws.value);
  const nws: Watched<NwsAlerts> = await sources.watch(
    nwsAlertSource({
      read: (reply) => pool.run('readAlertList', reply),
      ipaws: local,
      lastReadAt: () => lastReadAt(nws),
      mode: context.settings.mode,
    }),
  );
  const ipaws: Watched<StoredIpaws> = await sources.watch(
    ipawsSource({
      address: IPAWS_URL,
      read: (reply) => pool.run('readIpawsFeed', reply),
      lastReadAt: () => lastReadAt(ipaws),
      list: () => ({
        entries: nws.value?.entries ?? [],
        wholeUntil: wholeUntil(),
        clockAheadMs: clockAheadMs(),
      }),
    }),
  );
  const startedAt = clock.now();

  const clockAheadMs = (): number => nws.value?.clockAheadMs ?? 0;
  const unreadOf = (source: SourceOfAlert): Unread[] =>
    source === 'nws' ? (nws.value?.unread ?? NONE) : local().unread;
  const toArea = (records: Unread[]): UnreadArea => new UnreadArea(records);
  const areaOf = { nws: derived(toArea), emergency_mgmt: derived(toArea) };
  const unreadArea = (source: SourceOfAlert): UnreadArea => areaOf[source](unreadOf(source));

  function wholeUntil(): number {
    const isWhole = nws.freshness().state === 'fresh' && unreadArea('nws').isEmpty;
    return isWhole ? Math.min(nws.value?.updated ?? Infinity, lastReadAt(nws)) : -Infinity;
  }

  const merge = derived((list: NwsAlerts | undefined, carried: Entry[]) => {
    const listed = list?.entries ?? [];
    const unlisted = notListed(carried, listed);
    const news = unlisted
      .flatMap(({ message }) => (message.ends || message.isLast ? [] : Date.parse(message.alert.sent)))
      .filter((sent) => sent > (list?.updated ?? Infinity));
    return {
      entries: unlisted.length ? supersede([...listed, ...unlisted]) : listed,
      lacksNewsSince: Math.min(...news),
    };
  });
  const merged = (): ReturnType<typeof merge> => merge(nws.value, local().carried);

  function listFreshness(): Freshness {
    const freshness = nws.freshness();
    if (freshness.state !== 'fresh' || !nws.value?.updated) return freshness;
    const isDoubtful =
      nws.value.isBehind || clockAheadMs() > 0 || merged().lacksNewsSince < clock.now() - STUCK_AFTER_MS;
    return isDoubtful ? { state: 'stale', checkedAt: toInstant(nws.value.updated) } : freshness;
  }

  function localFreshness(): Freshness {
    const freshness = ipaws.freshness();
    // By a fast clock a message may be over before we have shown it.
    const isFast = clockAheadMs() > 0;
    // Earlier messages and staff's orders are only in the database.
    const isDoubtful = isFast || !context.store.isOpen;
    return freshness.state === 'fresh' && isDoubtful ? { ...freshness, state: 'stale' } : freshness;
  }

  const upgradeAll = (entries: Entry[]): Entry[] => entries.map(upgraded);
  const upgrade = { nws: derived(upgradeAll), ipaws: derived(upgradeAll) };
  const instantOf = derived((time: number): Instant => toInstant(time));

  return {
    ledgers: () => ({ nws: upgrade.nws(merged().entries), ipaws: upgrade.ipaws(local().entries) }),
    unreadArea,
    freshness: (source = 'nws') => (source === 'nws' ? listFreshness() : localFreshness()),
    isListedSince(time) {
      const [since, readAt] = [Date.parse(time), lastReadAt(nws)];
      const shownUntil = Math.min(readAt, Math.max(nws.value?.updated ?? Infinity, readAt - LAG_MS));
      return listFreshness().state === 'fresh' && shownUntil >= since;
    },
    isCatchingUp(source) {
      if (clock.now() > startedAt + FIRST_POLL_WITHIN_MS) return false;
      const [id, readAt] = source === 'nws' ? ['nws-alerts', lastReadAt(nws)] : ['ipaws', lastReadAt(ipaws)];
      return Number.isFinite(readAt) && readAt < startedAt - STUCK_AFTER_MS && !sources.health()[id]!.problem;
    },
    localGapUntil() {
      const { missingBefore } = local();
      return missingBefore && clock.now() < missingBefore + GAP_TOLD_FOR_MS ? instantOf(missingBefore) : null;
    },
    unread: () => ({ 'nws-alerts': unreadOf('nws').length, ipaws: unreadOf('emergency_mgmt').length }),
    problems() {
      const lacksFlorida = unreadArea('nws').touchesFlorida || unreadArea('emergency_mgmt').touchesFlorida;
      return [
        ...(lacksFlorida ? ['Some alerts that may be for Florida could not be read.'] : []),
        ...(clockAheadMs()
          ? [`This server's clock is ${clockAheadMs() > 0 ? 'ahead of' : 'behind'} the weather service's.`]
          : []),
      ];
    },
    onChange(listener) {
      nws.onChange(listener);
      ipaws.onChange(listener);
    },
  };
}
