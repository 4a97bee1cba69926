import { polygonThrough, type Target } from '@storm/core/console/target';
import { boundsAround, boundsOf, toPosition, type Bounds, type Geometry } from '@storm/core/geo/geometry';
import { roundPoint, type LatLon } from '@storm/core/geo/point';
import { COUNTIES, FLORIDA_BOUNDS } from '@storm/florida/counties';
import { countyAt, outlineOf } from '@storm/florida/county-outlines';
import { Undo2 } from 'lucide-react';
import { useId, useMemo, useState, type ReactNode } from 'react';
import { useController, type FieldErrors } from 'react-hook-form';
import { RadarMap } from '../map/radar-map.tsx';
import { Choice, FieldError, toggled } from '../ui/fields.tsx';
import { count } from '../ui/page.tsx';
import { CountyPicker } from './county-picker.tsx';

const KINDS: { label: string; blank: Target }[] = [
  { label: 'Counties', blank: { kind: 'counties', counties: [] } },
  { label: 'Draw an area', blank: { kind: 'polygon', corners: [] } },
  { label: 'All of Florida', blank: { kind: 'state' } },
];

/** The base map leaves them out at the zoom of the whole state. */
const COUNTY_LINES = COUNTIES.map(outlineOf);

const ROOM_KM = 15;

function shapesOf(target: Target): Geometry[] {
  if (target.kind !== 'polygon') {
    return COUNTIES.filter(({ fips }) => target.kind === 'state' || target.counties.includes(fips)).map(
      outlineOf,
    );
  }
  const { corners } = target;
  if (corners.length > 2) return [polygonThrough(corners)];
  return corners.length === 2 ? [{ type: 'LineString', coordinates: corners.map(toPosition) }] : [];
}

/** An area that the page opens with fills the map, with room around it to move its corners. */
function boundsFor(target: Target): Bounds {
  if (target.kind !== 'polygon' || target.corners.length < 3) return FLORIDA_BOUNDS;
  const [west, south, east, north] = boundsOf(polygonThrough(target.corners));
  const low = boundsAround({ lat: south, lon: west }, ROOM_KM);
  const high = boundsAround({ lat: north, lon: east }, ROOM_KM);
  return [low[0], low[1], high[2], high[3]];
}

function withPick(target: Target, point: LatLon): Target {
  if (target.kind === 'polygon') return { ...target, corners: [...target.corners, roundPoint(point)] };
  const county = countyAt(point);
  return target.kind === 'counties' && county
    ? { ...target, counties: toggled(target.counties, county.fips) }
    : target;
}

function DrawingTools({
  corners,
  onChange,
}: {
  corners: LatLon[];
  onChange: (corners: LatLon[]) => void;
}): ReactNode {
  return (
    <>
      <p className="quiet">
        Click the map for each corner, and drag one to move it. By keyboard, move the map with the arrows and
        press Enter.
      </p>
      <div className="buttons">
        <button type="button" disabled={!corners.length} onClick={() => onChange(corners.slice(0, -1))}>
          <Undo2 aria-hidden /> Remove the last corner
        </button>
        <button type="button" disabled={!corners.length} onClick={() => onChange([])}>
          Start over
        </button>
        <output>{count(corners.length, 'corner')}</output>
      </div>
    </>
  );
}

export function TargetField(): ReactNode {
  const name = useId();
  const {
    field: { value, onChange, ref },
    fieldState,
  } = useController<{ target: Target }, 'target'>({ name: 'target' });
  // A slip onto another kind must not cost a carefully drawn area.
  const [earlier, setEarlier] = useState<Partial<Record<Target['kind'], Target>>>({});
  const [bounds] = useState(() => boundsFor(value));
  const chosen = useMemo(() => shapesOf(value), [value]);
  const errors = fieldState.error as FieldErrors<{ counties: string; corners: string }> | undefined;
  const corners = value.kind === 'polygon' ? value.corners : undefined;
  const setCorners = (changed: LatLon[]): void => onChange({ kind: 'polygon', corners: changed });

  function switchTo(blank: Target): void {
    setEarlier({ ...earlier, [value.kind]: value });
    onChange(earlier[blank.kind] ?? blank);
  }

  return (
    <div className="stack tight">
      <fieldset className="field">
        <legend>Area</legend>
        <div className="choices">
          {KINDS.map(({ label, blank }) => (
            <Choice
              key={label}
              ref={blank.kind === value.kind ? ref : undefined}
              type="radio"
              name={name}
              label={label}
              checked={blank.kind === value.kind}
              onChange={() => switchTo(blank)}
            />
          ))}
        </div>
        <FieldError message={(errors?.counties ?? errors?.corners)?.message} />
      </fieldset>
      <RadarMap
        label="Map for choosing the area"
        bounds={bounds}
        chosen={chosen}
        guides={COUNTY_LINES}
        onPick={(point) => onChange(withPick(value, point))}
        handles={corners}
        onMoveHandle={(index, point) => setCorners(corners!.with(index, roundPoint(point)))}
      />
      {corners && <DrawingTools corners={corners} onChange={setCorners} />}
      {value.kind === 'counties' && (
        <CountyPicker chosen={value.counties} onChange={(counties) => onChange({ ...value, counties })} />
      )}
    </div>
  );
}
