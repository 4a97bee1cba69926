import type { LatLon } from '@storm/core/geo/point';
import type { Place } from '@storm/core/places/place';
import { LONGEST_SEARCH, looksLikeStreetAddress, type AddressesReply } from '@storm/core/places/replies';
import { useMutation } from '@tanstack/react-query';
import { useId, useState, type ReactNode } from 'react';
import { request } from '../../data/api.ts';
import { Problem } from '../../ui/signs.tsx';

export interface Spot extends LatLon {
  name?: string;
  /** A town, whose centre is nobody's home. */
  isGeneralArea: boolean;
}

const MOST_SHOWN = 5;

async function search(typed: string): Promise<Spot[]> {
  if (!looksLikeStreetAddress(typed)) {
    const { places } = await request<{ places: Place[] }>(`/places?q=${encodeURIComponent(typed)}`);
    return places.map(({ name, county, lat, lon }) => ({
      name: `${name}, ${county} County`,
      lat,
      lon,
      isGeneralArea: true,
    }));
  }
  const { matches, freshness } = await request<AddressesReply>('/addresses', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ address: typed }),
  });
  if (!matches.length && freshness.state !== 'fresh')
    throw new Error('Could not look up the address. Pick it on the map.');
  return matches.map(({ address, lat, lon }) => ({ name: address, lat, lon, isGeneralArea: false }));
}

/** The app's own searches. The best match is taken at once, and the others are offered. */
export function PlaceSearch({ onFind }: { onFind: (spot: Spot) => void }): ReactNode {
  const id = useId();
  const [typed, setTyped] = useState('');
  const found = useMutation({ mutationFn: search, onSuccess: ([best]) => best && onFind(best) });
  const others = found.data?.slice(1, MOST_SHOWN) ?? [];
  return (
    <form
      role="search"
      className="stack tight"
      onSubmit={(event) => [event.preventDefault(), found.mutate(typed.trim())]}
    >
      <div className="field-and-button">
        <div className="field">
          <label htmlFor={id}>Town, ZIP code or address</label>
          <input
            id={id}
            type="search"
            required
            maxLength={LONGEST_SEARCH}
            value={typed}
            onChange={({ target }) => setTyped(target.value)}
          />
        </div>
        <button type="submit">Find</button>
      </div>
      <Problem error={found.error} />
      {found.data?.length === 0 && <output>Nothing in Florida matches that.</output>}
      {others.length > 0 && (
        <ul className="names" aria-label="Other matches">
          {others.map((spot) => (
            <li key={spot.name}>
              <button type="button" onClick={() => [onFind(spot), found.reset()]}>
                {spot.name}
              </button>
            </li>
          ))}
        </ul>
      )}
    </form>
  );
}
