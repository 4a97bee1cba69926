import { endOf, isUpcoming, type WarningAlert } from '@storm/core/alerts/alert';
import { DAY } from '@storm/core/time';
import { eventName, eventPeriod } from '@storm/strings/alert-events';
import { alertStrings } from '@storm/strings/alerts';
import { formatWhen } from '@storm/strings/format';
import { shellStrings } from '@storm/strings/shell';
import { useAtomValue } from 'jotai';
import { useEffect, useLayoutEffect } from 'react';
import { knownServer, useNow } from '@/data/clock.ts';
import { appearance as appearanceChoice, language as languageChoice } from '@/data/preferences.ts';
import { TONES } from '@/features/alerts/look.ts';
import { useStatus } from '@/features/alerts/status.ts';
import { useTextScale } from '@/ui/theme.ts';
import { PREVIEW_ID, PREVIEW_KEY, type Preview, type PreviewSign } from './preview.ts';

/** Its dates carry no year. */
const USABLE_FOR_MS = 7 * DAY;
/** Nobody knows on what day a preview is read. Worded as from this long before, every time has its date. */
const DATED_FROM_MS = 30 * DAY;

function usePreview(): Preview | undefined {
  const [active, server, now] = [useStatus().places[0], useAtomValue(knownServer.atom), useNow()];
  const [language, appearance] = [useAtomValue(languageChoice.atom), useAtomValue(appearanceChoice.atom)];
  const textScale = useTextScale();
  const checkedAt = active?.freshness.checkedAt;
  if (!checkedAt || !server) return undefined;

  const { modes, updatedChecking } = shellStrings[language];
  const reader = { language, timeZone: active.place.timeZone, now: now - DATED_FROM_MS };
  const signOf = (alert: WarningAlert): PreviewSign => ({
    tone: TONES[alert.level],
    title: eventName(alert, language),
    period: eventPeriod(isUpcoming(alert, now) ? alert : { ...alert, onset: null }, reader),
    endsAt: Number.isFinite(endOf(alert)) ? endOf(alert) - server.clockOffsetMs : null,
  });
  return {
    language,
    appearance,
    textScale,
    mark: server.mode === 'live' ? null : modes[server.mode],
    place: active.place.name,
    age: updatedChecking(formatWhen(checkedAt, { ...reader, timeZone: undefined })),
    signs: active.alerts.map(signOf),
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
