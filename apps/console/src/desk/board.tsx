import { toPosition } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { toggled } from '../ui/fields.tsx';
import { LayerList } from './map/layer-list.tsx';
import type { Thing } from './map/layer.ts';
import { SituationMap, type View } from './map/situation-map.tsx';
import { useLayers } from './map/use-layers.ts';
import { NeedsList, NeedsSign } from './needs.tsx';
import type { Spot } from './see/place-search.tsx';
import { SeeWhatTheySee } from './see/see-what-they-see.tsx';

const PANELS = { needs: 'Needs you', list: 'On the map', see: 'What they see' };
type Panel = keyof typeof PANELS;

/** From these widths, the map's list has a column of its own. */
const ROOMY = { desk: matchMedia('(width >= 100rem)'), wall: matchMedia('(width >= 75rem)') };

function useMatches(query: MediaQueryList): boolean {
  function subscribe(listener: () => void): () => void {
    query.addEventListener('change', listener);
    return () => query.removeEventListener('change', listener);
  }
  return useSyncExternalStore(subscribe, () => query.matches);
}

/** The map, with what needs a person beside it. */
export function Board({ screen }: { screen: keyof typeof ROOMY }): ReactNode {
  const { layers, phones } = useLayers();
  const isRoomy = useMatches(ROOMY[screen]);
  const [wanted, setPanel] = useState<Panel>('needs');
  const [hidden, setHidden] = useState<string[]>([]);
  const [view, setView] = useState<View>({ visit: 0 });
  const [choice, setChoice] = useState<{ key: string; at?: LatLon }>();
  const [spot, setSpot] = useState<Spot>();

  const panels = (Object.keys(PANELS) as Panel[]).filter((each) => each !== 'list' || !isRoomy);
  const panel = panels.includes(wanted) ? wanted : 'needs';
  const things = layers.flatMap(({ kinds }) => kinds).flatMap((kind) => kind.things);
  const goTo = (shapes?: View['shapes']): void => setView({ visit: view.visit + 1, shapes });
  const onToggle = (name: string): void => setHidden(toggled(hidden, name));

  function choose(thing: Thing | undefined): void {
    setChoice(thing && { key: thing.key });
    if (thing) goTo(thing.shapes);
  }
  function seeAt(point: LatLon): void {
    setSpot({ ...point, isGeneralArea: false });
    setChoice(undefined);
    setPanel('see');
  }
  function pick(point: LatLon, key: string | undefined): void {
    if (!key || panel === 'see') return seeAt(point);
    setChoice({ key, at: point });
    setPanel('list');
  }
  function find(found: Spot): void {
    setSpot(found);
    goTo([{ type: 'Point', coordinates: toPosition(found) }]);
  }

  const list = (
    <LayerList
      {...{ layers, phones, hidden, onToggle }}
      chosenKey={choice?.key}
      onChoose={choose}
      onSeeThere={choice?.at && (() => seeAt(choice.at!))}
    />
  );
  return (
    <div className={`board ${isRoomy ? 'roomy' : ''}`}>
      <div className="board-side">
        <NeedsSign />
        <fieldset className="panel-switch" aria-label="Panel">
          {panels.map((each) => (
            <button key={each} type="button" aria-pressed={each === panel} onClick={() => setPanel(each)}>
              {PANELS[each]}
            </button>
          ))}
        </fieldset>
        <section className="panel" aria-label={PANELS[panel]}>
          {panel === 'needs' && <NeedsList />}
          {panel === 'list' && list}
          <div hidden={panel !== 'see'}>
            <SeeWhatTheySee spot={panel === 'see' ? spot : undefined} onFind={find} />
          </div>
        </section>
      </div>
      <SituationMap
        {...{ layers, hidden, onToggle, view }}
        onViewAll={() => [setChoice(undefined), goTo()]}
        chosen={things.find(({ key }) => key === choice?.key)}
        pin={panel === 'see' ? spot : undefined}
        onPick={pick}
      />
      {isRoomy && (
        <section className="panel board-list" aria-label={PANELS.list}>
          {list}
        </section>
      )}
    </div>
  );
}
