import { AddressMatch } from '@storm/core/places/replies';
import { z } from 'zod';
import type { Upstream } from '../../runtime/upstream/upstream.ts';

export const GEOCODER_URL = 'https://geocoding.geo.census.gov/geocoder/locations/onelineaddress';

const MOST_MATCHES = 5;

const Match = z.object({
  matchedAddress: z.string(),
  coordinates: z.object({ x: z.number(), y: z.number() }),
});
const Answer = z.object({ result: z.object({ addressMatches: z.array(Match) }) });

/** A ZIP code, a state after a comma, or one of the states that people here write without one. */
const ENDS_WITH_STATE = /(\b\d{5}(-\d{4})?|, ?[a-z]{2}|\b(florida|fl|al|ga|ms|sc|nc|tn))[ .]*$/i;
const STAYS_IN_CAPITALS = /^([NS][EW]|US|SR|CR|A1A)$/;

/** "100 NW 2ND ST, MIAMI, FL, 33128" as "100 NW 2nd St, Miami, FL 33128". */
function inOrdinaryCase(address: string): string {
  const [, street = address, stateAndZip = ''] = /^(.*)(, [A-Z]{2}, \d{5})$/.exec(address) ?? [];
  const lowered = street.replace(/[A-Z0-9]+/g, (word) =>
    STAYS_IN_CAPITALS.test(word) ? word : word.charAt(0) + word.slice(1).toLowerCase(),
  );
  return lowered + stateAndZip.replace(/, (?=\d)/, ' ');
}

function toMatch({ matchedAddress, coordinates }: z.infer<typeof Match>): AddressMatch {
  return AddressMatch.parse({
    address: inOrdinaryCase(matchedAddress),
    lat: coordinates.y,
    lon: coordinates.x,
  });
}

/** Where the Census Bureau puts a street address. Throws when it cannot say. */
export async function geocode(upstream: Upstream, url: string, typed: string): Promise<AddressMatch[]> {
  // It finds nothing without a state or a ZIP code, and people in Florida leave Florida out.
  const address = ENDS_WITH_STATE.test(typed) ? typed : `${typed}, FL`;
  const query = new URLSearchParams({ address, benchmark: 'Public_AR_Current', format: 'json' });
  // Not `upstream.json`, which remembers the addresses that it has asked for.
  const body = await upstream.bytes(`${url}?${query.toString()}`, { maxBytes: 2 ** 20 });
  const records = Answer.parse(JSON.parse(body.toString())).result.addressMatches;
  return records.slice(0, MOST_MATCHES).map(toMatch);
}
