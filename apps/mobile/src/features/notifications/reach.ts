import { reachGaps, type ReachGap } from '@storm/core/push/reach';
import type { Language } from '@storm/core/language';
import { choiceStrings, MUTABLE_HAZARDS } from '@storm/strings/notification-choices';
import { reachStrings } from '@storm/strings/reach';
import { useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { useStatus } from '@/features/alerts/status.ts';
import { tray } from '@/platform/push/device';
import { useReader } from '@/ui/wording.ts';
import { hasFailedTest } from './arrivals.ts';
import { channelAtom } from './channels.ts';
import { choices, choicesAt } from './choices.ts';
import { permissionAtom, registrationStateAtom } from './registration.ts';

export function useReachGaps(): ReachGap[] {
  const { places, loading, data } = useStatus();
  const chosen = useAtomValue(choices.atom);
  const { language } = useReader();
  // Both are asked of the system again on every resume.
  const muted = useQuery({ queryKey: ['mutes-warnings'], queryFn: () => tray.mutesWarnings() });
  const silenced = useQuery({
    queryKey: ['do-not-disturb'],
    queryFn: () => tray.doNotDisturb?.silencesWarnings(language) ?? false,
  });
  const isFresh = places.length > 0 && places.every(({ freshness }) => freshness.state === 'fresh');
  return reachGaps({
    isAllowed: useAtomValue(permissionAtom) === 'granted',
    isMutedByPhone: Boolean(muted.data),
    isSilencedByDoNotDisturb: silenced.data ?? Boolean(tray.doNotDisturb),
    onlyReplays: Boolean(useAtomValue(channelAtom)?.replay),
    registration: useAtomValue(registrationStateAtom),
    weatherAlerts: loading ? 'checking' : isFresh ? 'fresh' : 'stale',
    localAlerts: data?.localAlerts ?? 'unavailable',
    hasFailedTest: useAtomValue(hasFailedTest.atom),
    sleepsThroughWarnings: chosen.hasQuietHours && !chosen.wakeForWarnings,
    mutedHazards: chosen.mutedHazards,
    places: places.map(({ place: { id, name } }) => {
      const { sourcesOff, minSeverity = chosen.minSeverity } = choicesAt(chosen, id);
      return { name, sourcesOff, minSeverity };
    }),
  });
}

export function describeGap(gap: ReachGap, language: Language): { title: string; detail: string } {
  const t = reachStrings[language];
  switch (gap.kind) {
    case 'not-allowed':
      return { title: t.unsure, detail: t.notAllowed };
    case 'muted-by-phone':
      return { title: t.muted, detail: t.mutedDetail };
    case 'do-not-disturb':
      return { title: t.doNotDisturb.silences, detail: t.doNotDisturb.silencesDetail };
    case 'only-replays':
      return { title: t.unsure, detail: t.onlyReplays };
    case 'unregistered':
      return { title: t.unsure, detail: t.unsureDetail };
    case 'registering':
    case 'asking':
      return { title: t.checking, detail: t.checkingDetail };
    case 'weather-down':
      return { title: t.unsure, detail: t.sourceDown };
    case 'local-down':
      return { title: t.holdsBack, detail: t.localDown };
    case 'test-failed':
      return { title: t.unsure, detail: t.testFailed };
    case 'weather-off':
      return { title: t.partly, detail: t.silenced(gap.places.join(', ')) };
    case 'held-back':
      return { title: t.holdsBack, detail: t.heldBack(gap.places.join(', ')) };
    case 'sources-off':
      return { title: t.notEveryAlert, detail: t.sourcesOff(gap.places.join(', ')) };
    case 'raised-minimum':
      return { title: t.notEveryAlert, detail: t.raisedMinimum(gap.places.join(', ')) };
    case 'hazards-off': {
      const muted = MUTABLE_HAZARDS.filter((hazard) => gap.hazards.includes(hazard));
      const names = muted.map((hazard) => choiceStrings[language].hazards[hazard]);
      return { title: t.notEveryAlert, detail: t.hazardsOff(names.join(', ')) };
    }
  }
}
