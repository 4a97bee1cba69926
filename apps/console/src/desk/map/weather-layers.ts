import { isOver } from '@storm/core/alerts/alert';
import { NEAR_FLORIDA, type AlertShape } from '@storm/core/alerts/status';
import { toneOf } from '@storm/core/alerts/tone';
import { thingKey, type DeskMap } from '@storm/core/console/desk-map';
import { boundsOf, overlaps, toPosition, type Geometry } from '@storm/core/geo/geometry';
import { groupBy } from '@storm/core/group-by';
import type { Storm } from '@storm/core/storms/storm';
import { COLORS, type Scheme } from '@storm/design/tokens';
import { alertOverlay } from '@storm/map-style/layers/alerts';
import { useStormTracks } from '@storm/map-style/layers/storms';
import { eventName, eventPeriod } from '@storm/strings/alert-events';
import type { Reader } from '@storm/strings/format';
import { formatHour, stormStrength } from '@storm/strings/storm-wording';
import { useMemo } from 'react';
import { useShapes, useStorms } from '../../data/queries.ts';
import { writeAddress } from '../../updates/write-address.ts';
import { stateOf, type Kind, type Layer, type Thing } from './layer.ts';
import { arrivalOverlay } from './overlays.ts';

const MOST_COUNTIES_NAMED = 3;

function alertThing(messages: AlertShape[], counties: string[] | undefined, reader: Reader): Thing {
  const first = messages[0]!;
  const isBroad = counties && counties.length > MOST_COUNTIES_NAMED;
  const named = counties && (counties.join(', ') || 'Outside Florida’s counties');
  return {
    key: thingKey('alert', first.eventKey),
    where: isBroad ? `${counties.length} counties` : (named ?? first.event),
    detail: `${eventPeriod(first, reader)}.${isBroad ? ` ${named}.` : ''}`,
    shapes: messages.map(({ edge, geometry }) => edge ?? geometry),
    counted: 'under',
    action: { label: 'Write an update', href: writeAddress({ warning: first.eventKey }) },
  };
}

export function useWarningsLayer(
  counties: DeskMap['alertCounties'] | undefined,
  scheme: Scheme,
  reader: Reader,
): Layer {
  const query = useShapes();
  const [all, { now }] = [query.data?.shapes, reader];
  const shapes = useMemo(() => all?.filter((shape) => !isOver(shape, now)) ?? [], [all, now]);
  const kinds = [...groupBy(shapes, ({ event }) => event)].map(([name, own]): Kind => ({
    name: eventName({ event: name }, 'en'),
    tone: toneOf(own[0]!),
    key: thingKey('alerts', name),
    things: [...groupBy(own, ({ eventKey }) => eventKey)].map(([key, messages]) =>
      alertThing(messages, counties?.[key], reader),
    ),
  }));
  return {
    name: 'Warnings',
    mark: 'area',
    state: stateOf(query),
    empty: 'No watch or warning to draw. Most marine ones are left out.',
    kinds,
    overlay: useMemo(() => alertOverlay(shapes, scheme, 'en'), [shapes, scheme]),
    keyOf: ({ eventKey }) => thingKey('alert', String(eventKey)),
  };
}

const centreOf = ({ position }: Storm): Geometry => ({ type: 'Point', coordinates: toPosition(position) });

const writeAbout = ({ id }: Storm): Thing['action'] => ({
  label: 'Write an update',
  href: writeAddress({ storm: id }),
});

export function useAtlanticStorms(): Storm[] {
  const storms = useStorms().data?.storms;
  return useMemo(() => storms?.filter(({ basin }) => basin === 'atlantic') ?? [], [storms]);
}

export const isNearFlorida = (storm: Storm): boolean => overlaps(boundsOf(centreOf(storm)), NEAR_FLORIDA);

export function useConesLayer(scheme: Scheme, reader: Reader): Layer {
  const storms = useAtlanticStorms();
  return {
    name: 'Cones',
    mark: 'cone',
    state: stateOf(useStorms()),
    empty: 'The Atlantic has no storm.',
    kinds: storms.map((storm) => ({
      name: storm.title,
      tone: 'plain',
      things: [
        {
          key: thingKey('cone', storm.id),
          where: stormStrength(storm, 'en'),
          detail: `${storm.movement}. ${storm.cone ? `Cone of advisory ${storm.cone.advisory}.` : 'Its cone could not be read.'}`,
          shapes: [storm.conePolygon ?? centreOf(storm)],
          counted: !!storm.conePolygon && 'under',
          action: writeAbout(storm),
        },
      ],
    })),
    overlay: useStormTracks(storms, COLORS[scheme], reader),
    keyOf: ({ id }) => thingKey('cone', String(id)),
  };
}

export function useArrivalLayer(scheme: Scheme, reader: Reader): Layer {
  const storms = useAtlanticStorms();
  const maps = useMemo(
    () =>
      storms.flatMap((storm) =>
        storm.arrivalMaps?.earliest ? { ...storm.arrivalMaps.earliest, id: storm.id, storm } : [],
      ),
    [storms],
  );
  return {
    name: 'Wind arrival',
    mark: 'dashes',
    state: stateOf(useStorms()),
    empty: 'We hold no map of arrival times.',
    kinds: maps.map(({ id, storm, advisory, lines, reach }) => ({
      name: storm.name,
      tone: 'plain',
      things: [
        {
          key: thingKey('wind', id),
          where: '5% chance or more',
          detail: `Earliest arrival by advisory ${advisory}, with a line for ${lines.map(({ time }) => formatHour(time, reader)).join(', ') || 'no time'}.`,
          shapes: [reach],
          counted: 'under',
          action: writeAbout(storm),
        },
      ],
    })),
    overlay: useMemo(() => arrivalOverlay(maps, scheme, reader), [maps, scheme, reader]),
    keyOf: ({ id }) => thingKey('wind', String(id)),
  };
}
