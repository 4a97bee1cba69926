import { endOf, isUpcoming } from '@storm/core/alerts/alert';
import type { AlertBrief } from '@storm/core/situation/facts';
import { DAY, HOUR } from '@storm/core/time';
import { eventName, eventPeriod } from '@storm/strings/alert-events';
import { alertStrings } from '@storm/strings/alerts';
import { formatWhen } from '@storm/strings/format';
import { shellStrings } from '@storm/strings/shell';
import { useAtomValue } from 'jotai';
import { useEffect, useLayoutEffect } from 'react';
import { knownServer, useNow } from '@/data/clock.ts';
import { appearance as appearanceChoice, language as languageChoice } from '@/data/preferences.ts';
import { toneOf } from '@/features/alerts/look.ts';
import { useStatus } from '@/features/alerts/status.ts';
import { situationsAtom } from '@/features/situation/situations.tsx';
import { leadingAlert, signWords } from '@/features/situation/words.ts';
import { useTextScale } from '@/ui/theme.ts';
import { PREVIEW_ID, PREVIEW_KEY, type Preview, type PreviewSign } from './preview.ts';

/** Its dates carry no year. */
const USABLE_FOR_MS = 7 * DAY;
/** Nobody knows on what day a preview is read. Worded as from this long before, every time has its date. */
const DATED_FROM_MS = 30 * DAY;

/** Advice to leave or to shelter is not repeated for longer than this without the app's code to judge it. */
const ADVICE_HOLDS_MS = 6 * HOUR;

function usePreview(): Preview | undefined {
  const [active, server, now] = [useStatus().places[0], useAtomValue(knownServer.atom), useNow()];
  const situation = useAtomValue(situationsAtom)[active?.place.id ?? ''];
  const [language, appearance] = [useAtomValue(languageChoice.atom), useAtomValue(appearanceChoice.atom)];
  const textScale = useTextScale();
  const checkedAt = active?.freshness.checkedAt;
  if (!checkedAt || !server || !situation) return undefined;

  const { modes, updatedChecking } = shellStrings[language];
  const reader = { language, timeZone: active.place.timeZone, now: now - DATED_FROM_MS };
  const signOf = (alert: AlertBrief): PreviewSign => ({
    tone: toneOf(alert),
    title: eventName(alert, language),
    period: eventPeriod(isUpcoming(alert, now) ? alert : { ...alert, onset: null }, reader),
    endsAt: Number.isFinite(endOf(alert)) ? endOf(alert) - server.clockOffsetMs : null,
  });
  const words = signWords(situation, reader);
  const windsAt = Date.parse(situation.storm?.from ?? '') || Infinity;
  const advice: PreviewSign = {
    tone: words.tone,
    title: words.headline,
    period: [words.reasons[0], ...words.unchecked].join(' '),
    endsAt: Math.min(Date.parse(checkedAt) + ADVICE_HOLDS_MS, windsAt) - server.clockOffsetMs,
  };
  const leading = leadingAlert(situation);
  const lead = leading ? signOf(leading) : situation.level && advice;
  return {
    language,
    appearance,
    textScale,
    mark: server.mode === 'live' ? null : modes[server.mode],
    place: active.place.name,
    age: updatedChecking(formatWhen(checkedAt, { ...reader, timeZone: undefined })),
    signs: [...(lead ? [lead] : []), ...situation.alerts.filter((alert) => alert !== leading).map(signOf)],
    checking: alertStrings[language].checking,
    usableUntil: Date.parse(checkedAt) + USABLE_FOR_MS - server.clockOffsetMs,
  };
}

/** Keeps the next start's preview the same as what the app knows. */
export function useKeptPreview(): void {
  const preview = usePreview();
  const json = preview && JSON.stringify(preview);
  useEffect(() => {
    try {
      // First, so that a full disk leaves no preview instead of an outdated one.
      localStorage.removeItem(PREVIEW_KEY);
      if (json) localStorage.setItem(PREVIEW_KEY, json);
    } catch {}
  }, [json]);
}

/** Removes the preview in the very frame that first shows the calling component. */
export function useEndOfPreview(): void {
  useLayoutEffect(() => document.getElementById(PREVIEW_ID)?.remove(), []);
}
