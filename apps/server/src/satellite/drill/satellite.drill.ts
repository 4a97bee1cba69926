import { RADIANS_PER_DEGREE, type LatLon } from '@storm/core/geo/point';
import { LOOP_MS, LOOP_STEP_MS } from '@storm/core/radar/loop';
import { playBucket, postedTimes } from '../../drill/bucket.ts';
import type { DrillPart, Scene } from '../../drill/scene.ts';
import { GOES_BUCKET } from '../../formats/goes-listing.ts';
import type { GeostationaryProjection } from '../../formats/projection.ts';
import { cloudsAt } from './clouds.ts';
import { countOfKelvin, pictureKey, writePicture } from './write-picture.ts';

/** The Gulf and Florida's seas, in cells a third as fine as the real ones. */
const [WIDTH, HEIGHT, STEP] = [460, 320, 0.000168];
const PROJECTION: GeostationaryProjection = {
  kind: 'geostationary',
  lon: -75,
  heightM: 35_786_023,
  x: { first: -0.067, step: STEP },
  y: { first: 0.101, step: -STEP },
};
const [EQUATOR_M, FLATTENING] = [6_378_137, (6_378_137 / 6_356_752.3) ** 2];

/** Where the line of sight through a cell meets the earth. */
function groundAt(col: number, row: number): LatLon {
  const [x, y] = [PROJECTION.x.first + col * STEP, PROJECTION.y.first - row * STEP];
  const [down, east, north] = [Math.cos(x) * Math.cos(y), Math.sin(x), Math.cos(x) * Math.sin(y)];
  const orbitM = EQUATOR_M + PROJECTION.heightM;
  const spread = down ** 2 + east ** 2 + FLATTENING * north ** 2;
  const rangeM =
    (orbitM * down - Math.sqrt((orbitM * down) ** 2 - spread * (orbitM ** 2 - EQUATOR_M ** 2))) / spread;
  const toward = orbitM - rangeM * down;
  return {
    lat: Math.atan((FLATTENING * rangeM * north) / Math.hypot(toward, rangeM * east)) / RADIANS_PER_DEGREE,
    lon: PROJECTION.lon + Math.atan((rangeM * east) / toward) / RADIANS_PER_DEGREE,
  };
}

function pictureAt(scene: Scene, validAt: number): Uint8Array {
  const kelvinAt = cloudsAt(scene, validAt);
  const counts = new Uint16Array(WIDTH * HEIGHT).map((_, at) =>
    countOfKelvin(kelvinAt(groundAt(at % WIDTH, Math.floor(at / WIDTH)))),
  );
  return writePicture({ validAt, width: WIDTH, height: HEIGHT, projection: PROJECTION, counts });
}

export const play: DrillPart = (mirror, scene) => {
  playBucket(mirror, GOES_BUCKET, () => {
    const times = postedTimes(scene.now(), LOOP_STEP_MS, LOOP_MS);
    return new Map(times.map((time) => [pictureKey(time), () => pictureAt(scene, time)]));
  });
};
