import { distanceKm } from '@storm/core/geo/point';
import { outlookAnswer } from '@storm/core/storms/outlook-answer';
import { placeImpact } from '@storm/core/storms/place-impact';
import type { Outlook, Storm, StormNote } from '@storm/core/storms/storm';
import type { Alerts } from '../alerts/index.ts';
import type { Context } from '../runtime/context.ts';
import { derived } from '../runtime/derived.ts';
import { serveGuidance } from './guidance/index.ts';
import { toStorm } from './nhc/convert.ts';
import { readOutlook } from './nhc/public-texts.ts';
import { isOutOfDate, stormsSource, textId, textsSource, type PublicText } from './nhc/sources.ts';
import type { MapReaders } from './nhc/storm-maps.ts';
import { serveOutlook } from './outlook/index.ts';
import { serveStormRoutes } from './routes.ts';
import type { CenterText, Storms } from './storms.ts';
import { surgeForecast } from './surge.ts';
import { serveWindBands } from './wind-bands/index.ts';

export type * from './storms.ts';

const MID_FLORIDA = { lat: 28, lon: -82 };

function byConcern(a: Storm, b: Storm): number {
  const inPacific = (storm: Storm): number => Number(storm.basin === 'pacific');
  return (
    inPacific(a) - inPacific(b) || distanceKm(a.position, MID_FLORIDA) - distanceKm(b.position, MID_FLORIDA)
  );
}

function toCenterText(bulletin: PublicText): CenterText {
  const { kind, title, text: body, publishedAt, url } = bulletin;
  return { id: textId(bulletin), kind, title, body, publishedAt, url };
}

function outlookIn(texts: PublicText[] | undefined): Outlook | null {
  const latest = texts?.find(({ kind }) => kind === 'outlook');
  return latest ? readOutlook(latest) : null;
}

export async function serveStorms(context: Context, { alerts }: { alerts: Alerts }): Promise<Storms> {
  const { sources, workers, clock } = context;
  const readers: MapReaders = workers('nhc-maps', { occasional: true });
  const active = await sources.watch(stormsSource(readers));
  const feed = await sources.watch(textsSource);
  const tropics = await serveOutlook(context);
  const withGuidance = await serveGuidance(context);
  let notes: StormNote[] = [];

  const sorted = derived((value: typeof active.value) => value?.files.map(toStorm).sort(byConcern) ?? []);
  const annotated = derived((storms: Storm[], ...live: StormNote[]) =>
    storms.map((storm) => ({ ...storm, notes: live.filter(({ stormId }) => stormId === storm.id) })),
  );
  const surgeOf = derived(surgeForecast);
  const textsOf = derived((texts: typeof feed.value) => texts?.map(toCenterText) ?? []);
  const outlookOf = derived(outlookIn);

  const listed = (): Storm[] => withGuidance(sorted(active.value));
  const all = (): Storm[] =>
    annotated(listed(), ...notes.filter(({ expiresAt }) => Date.parse(expiresAt) > clock.now()));
  const bandsAt = await serveWindBands(context, { readers, storms: all });

  const storms: Storms = {
    all,
    at(point) {
      const [alertsThere, bandsThere] = [alerts.at(point), bandsAt(point)];
      return all().map((storm) => {
        const impact = placeImpact(storm, point, alertsThere, clock.now());
        const bands = bandsThere.find(({ stormId }) => stormId === storm.id)?.bands ?? null;
        return { ...storm, impact: impact && { ...impact, bands } };
      });
    },
    freshness() {
      const freshness = active.freshness();
      return active.value && isOutOfDate(active.value, clock.now())
        ? { ...freshness, state: 'stale' }
        : freshness;
    },
    outlook: () =>
      outlookAnswer(tropics(), { outlook: outlookOf(feed.value), freshness: feed.freshness() }, clock.now()),
    surge: () => surgeOf(active.value)(active.freshness()),
    texts: () => ({ texts: textsOf(feed.value), freshness: feed.freshness() }),
    onChange: (listener) => active.onChange(listener),
    readStaffRecords(records) {
      notes = records
        .all('edit')
        .filter((edit) => edit.kind === 'storm')
        .map(({ subjectId, note, author, editedAt, expiresAt }) => ({
          stormId: subjectId,
          text: note,
          author,
          writtenAt: editedAt,
          expiresAt,
        }));
    },
  };

  serveStormRoutes(context, { storms, alerts, outlook: () => outlookOf(feed.value) });
  return storms;
}
