import { NEAR_KM, type PhoneCounts } from '@storm/core/console/desk-map';
import { formatAge, formatMiles } from '@storm/strings/format';
import { ChevronDown, ChevronRight, Eye } from 'lucide-react';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Link } from 'wouter';
import { useNow } from '../../data/queries.ts';
import { Tag } from '../../ui/signs.tsx';
import type { Kind, Layer, Thing } from './layer.ts';

interface Choosing {
  chosenKey: string | undefined;
  onChoose: (thing: Thing | undefined) => void;
  /** Present if the chosen thing was picked at a spot on the map. */
  onSeeThere?: () => void;
}

interface ListProps extends Choosing {
  phones: PhoneCounts | undefined;
}

function Swatch({ tone }: Pick<Kind, 'tone'>): ReactNode {
  return (
    <span className="swatch" style={{ color: tone === 'guide' ? 'var(--good)' : `var(--${tone}-face)` }} />
  );
}

function Phones({ amount }: { amount: number | undefined }): ReactNode {
  return (
    <span className="figure">
      {amount?.toLocaleString('en-US') ?? '…'}
      <span className="unseen">
        {amount === undefined ? ' phones not counted yet' : amount === 1 ? ' phone' : ' phones'}
      </span>
    </span>
  );
}

/** With its `kind`, it stands for the whole of it. */
function ThingRow({
  thing,
  kind,
  phones,
  chosenKey,
  onChoose,
  onSeeThere,
}: ListProps & { thing: Thing; kind?: Kind }): ReactNode {
  const { key, where, detail, counted, action } = thing;
  const [row, isChosen] = [useRef<HTMLLIElement>(null), key === chosenKey];
  useEffect(() => {
    if (isChosen) row.current?.scrollIntoView({ block: 'nearest' });
  }, [row, isChosen]);
  return (
    <li ref={row}>
      <button type="button" aria-expanded={isChosen} onClick={() => onChoose(isChosen ? undefined : thing)}>
        {kind && <Swatch tone={kind.tone} />}
        <span>
          {kind && <b>{kind.name}</b>} <span className={kind && 'quiet'}>{where}</span>
        </span>
        {counted && <Phones amount={phones?.under[key]} />}
      </button>
      {isChosen && (
        <div className="thing stack tight">
          <p>
            {detail} {counted === 'near' && `The count is of phones within ${formatMiles(NEAR_KM)}.`}
          </p>
          <div className="buttons">
            {action && (
              <Link className="button" href={action.href}>
                {action.label}
              </Link>
            )}
            {onSeeThere && (
              <button type="button" onClick={onSeeThere}>
                <Eye aria-hidden /> See what they see there
              </button>
            )}
          </div>
        </div>
      )}
    </li>
  );
}

function KindRow({ kind, ...list }: ListProps & { kind: Kind }): ReactNode {
  const { name, tone, key, things } = kind;
  const [isOpened, setOpened] = useState(false);
  const holdsChosen = things.some((thing) => thing.key === list.chosenKey);
  const isOpen = isOpened || holdsChosen;
  if (things.length === 1) return <ThingRow thing={things[0]!} kind={kind} {...list} />;
  const Chevron = isOpen ? ChevronDown : ChevronRight;
  function toggle(): void {
    if (holdsChosen) list.onChoose(undefined);
    setOpened(!isOpen);
  }
  return (
    <li>
      <button type="button" aria-expanded={isOpen} onClick={toggle}>
        <Swatch tone={tone} />
        <span>
          <b>{name}</b>{' '}
          <span className="quiet nowrap">
            ×{things.length} <Chevron aria-hidden />
          </span>
        </span>
        {key && <Phones amount={list.phones?.under[key]} />}
      </button>
      {isOpen && (
        <ul>
          {things.map((thing) => (
            <ThingRow key={thing.key} thing={thing} {...list} />
          ))}
        </ul>
      )}
    </li>
  );
}

export const STATE_WORDS = { stale: 'Not up to date', unavailable: 'Could not check' };

interface LayerListProps extends ListProps {
  layers: Layer[];
  hidden: readonly string[];
  onToggle: (name: string) => void;
}

/** Everything that the map draws, with its switch and the phones under it. */
export function LayerList({ layers, hidden, onToggle, ...list }: LayerListProps): ReactNode {
  const { phones } = list;
  const now = useNow();
  return (
    <div className="layer-list">
      <p className="quiet">
        {phones
          ? `Phones under each, of ${phones.total.toLocaleString('en-US')}, ${formatAge(phones.countedAt, { language: 'en', now })}.`
          : 'Phones are not counted yet.'}
      </p>
      {layers.map(({ name, mark, state, empty, kinds }) => (
        <section key={name} aria-label={name} data-mark={mark}>
          <header>
            <label>
              <input type="checkbox" checked={!hidden.includes(name)} onChange={() => onToggle(name)} />
              {name}
            </label>
            {(state === 'stale' || state === 'unavailable') && <Tag tone="unknown">{STATE_WORDS[state]}</Tag>}
          </header>
          {kinds.length > 0 && (
            <ul>
              {kinds.map((kind) => (
                <KindRow key={kind.name} kind={kind} {...list} />
              ))}
            </ul>
          )}
          {state === 'loading' && <p className="quiet">Loading…</p>}
          {state === 'fresh' && !kinds.length && <p className="quiet">{empty}</p>}
        </section>
      ))}
    </div>
  );
}
