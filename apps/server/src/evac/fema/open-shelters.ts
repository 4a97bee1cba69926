import { SECOND } from '@storm/core/time';
import { ArcgisLayer, firstThatAnswers } from '../../formats/arcgis/layer.ts';
import type { Source } from '../../runtime/polling/source.ts';
import { liveSource, type LiveList } from '../arcgis-sources.ts';
import { DOUBT_NO_SHELTERS_FOR_MS, toListedShelter, type ListedShelter } from '../shelter-rows.ts';

const FIELDS = {
  name: 'shelter_name',
  street: 'address',
  pets: 'pet_accommodations_code',
  status: 'shelter_status',
  capacity: ['evacuation_capacity', 'post_impact_capacity'],
  occupancy: 'total_population',
};

// This server often hangs, and then answers a second try at once.
const OPTIONS = { where: "state='FL'", timeoutMs: 8 * SECOND, tries: 3 };

export function femaOpenShelters(addresses: readonly string[]): Source<LiveList<ListedShelter>> {
  return liveSource({
    id: 'fema-open-shelters',
    name: 'FEMA list of open shelters',
    doubtEmptyForMs: DOUBT_NO_SHELTERS_FOR_MS,
    read: (poll) =>
      firstThatAnswers(addresses, (address) =>
        new ArcgisLayer(poll.upstream, address, OPTIONS).rows(
          (row) => toListedShelter(row, FIELDS, poll),
          poll.reject,
        ),
      ),
  });
}
