import { normalizeAdvisory } from '@storm/core/storms/advisory';
import { Classification } from '@storm/core/storms/storm';
import { toInstant } from '@storm/core/time';
import { z } from 'zod';
import { reasonOf, type Poll, type Reject } from '../../runtime/polling/source.ts';

const LIST_URL = 'https://www.nhc.noaa.gov/CurrentStorms.json';

/** The busiest days have had about eight. */
const MOST_STORMS = 30;

const orNull = <Schema extends z.ZodType>(schema: Schema) => schema.nullable().catch(null);

/** Most figures come as strings. A blank one is not zero. */
const figure = (min: number, max: number) =>
  z.union([z.number(), z.string().trim().min(1).transform(Number)]).pipe(z.number().min(min).max(max));

/** Links are followed, but only to NOAA. Parsing also mends the center's occasional "https:/www". */
const Link = orNull(
  z
    .string()
    .refine((link) => URL.canParse(link))
    .transform((link) => new URL(link).href)
    .refine((link) => /^https:\/\/[\w.-]+\.noaa\.gov\//.test(link)),
);

const Product = orNull(
  z.object({
    advNum: orNull(z.string().transform((text) => normalizeAdvisory(text) ?? null)),
    fileUpdateTime: orNull(z.string()),
    url: Link,
    zipFile: Link,
    zipFile5km: Link,
    kmzFile: Link,
    kmlFile: Link,
    peakSurgeKMLFile: Link,
  }),
);
export type Product = z.infer<typeof Product>;

const StormId = z.object({
  id: z
    .string()
    .toLowerCase()
    .regex(/^[a-z]{2}\d{6}$/),
});

const ListedStorm = StormId.extend({
  name: orNull(
    z
      .string()
      .trim()
      .regex(/^\p{L}[\p{L} '-]{0,39}$/u),
  ),
  classification: Classification.catch('unknown'),
  intensity: figure(0, 250),
  pressure: orNull(figure(800, 1100)),
  latitudeNumeric: figure(-90, 90),
  longitudeNumeric: figure(-180, 180),
  movementDir: orNull(figure(0, 360)),
  /** In mph, though `intensity` is in knots. */
  movementSpeed: orNull(figure(0, 150)),
  lastUpdate: z.iso.datetime({ offset: true }).transform(toInstant),
  publicAdvisory: Product,
  forecastAdvisory: Product,
  forecastDiscussion: Product,
  windSpeedProbabilities: Product,
  windSpeedProbabilitiesGIS: Product,
  trackCone: Product,
  windWatchesWarnings: Product,
  peakSurgeKML: Product,
  stormSurgeWatchWarningGIS: Product,
  earliestArrivalTimeTSWindsGIS: Product,
  mostLikelyTimeTSWindsGIS: Product,
});
/** How the list says "stationary". A figure that is absent or cannot be read says nothing of the kind. */
const NoMovement = z.object({ movementDir: z.null(), movementSpeed: z.null() });

export type ListedStorm = z.infer<typeof ListedStorm> & { hasNoMovement?: boolean };

export const isAtlantic = ({ id }: ListedStorm): boolean => id.startsWith('al');

export interface StormList {
  storms: ListedStorm[];
  /** The id, if it has one, of each storm that is listed but cannot be read. */
  unreadable: (string | null)[];
}

export function readStormList(json: unknown, reject: Reject): StormList {
  const { activeStorms } = z.object({ activeStorms: z.array(z.unknown()).max(MOST_STORMS) }).parse(json);
  const list: StormList = { storms: [], unreadable: [] };
  for (const raw of activeStorms) {
    const { data, error } = ListedStorm.safeParse(raw);
    if (data) {
      list.storms.push({ ...data, hasNoMovement: NoMovement.safeParse(raw).success });
    } else {
      list.unreadable.push(StormId.safeParse(raw).data?.id ?? null);
      reject(reasonOf(error));
    }
  }
  if (list.unreadable.length && !list.storms.length) throw new Error('no listed storm can be read');
  return list;
}

export async function fetchStormList({
  upstream,
  reject,
}: Pick<Poll<unknown>, 'upstream' | 'reject'>): Promise<StormList> {
  return readStormList(await upstream.json(LIST_URL, { maxBytes: 2 ** 20 }), reject);
}
