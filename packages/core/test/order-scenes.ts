// Plays a scene of county messages through the reader and the fold, and marks the answers.
import { orderAt } from '../src/orders/answer.ts';
import { readOrder } from '../src/orders/reader/read.ts';
import { HOUR, MINUTE, toInstant } from '../src/time.ts';

const START = Date.parse('2024-10-08T14:00:00Z');
const POLYGON = {
  type: 'Polygon',
  coordinates: [
    [
      [-82.6, 27.4],
      [-82.5, 27.4],
      [-82.5, 27.5],
      [-82.6, 27.5],
      [-82.6, 27.4],
    ],
  ],
};
const [INSIDE, OUTSIDE] = [
  { lat: 27.45, lon: -82.55 },
  { lat: 27.45, lon: -82.2 },
];

function toOrder(given, { county, zones }) {
  const sent = START + given.minute * MINUTE;
  const phoneTexts = [given.CMAMtext, given.CMAMlongtext].filter(Boolean);
  const message = {
    id: given.id,
    eventKey: given.id,
    senderName: given.sender,
    sent: toInstant(sent),
    expires: toInstant(sent + 12 * HOUR),
    references: given.references ?? [],
    isCancel: given.type === 'Cancel',
    event: given.event ?? '',
    codes: [given.code].filter(Boolean),
    responses: [given.response].filter(Boolean),
    headline: given.headline ?? given.CMAMtext ?? given.event ?? '',
    description: given.description ?? phoneTexts.at(-1) ?? '',
    instruction: given.instruction ?? null,
    phoneTexts,
    spanish: null,
    areaDesc: `${county} County`,
    counties: ['12081'],
    polygon: given.hasPolygon ? POLYGON : null,
  };
  return {
    ...readOrder(message, { name: county, zones, timeZone: 'America/New_York' }),
    id: message.id,
    sender: message.senderName,
    issuedAt: message.sent,
    expires: message.expires,
    counties: [county],
    area: message.polygon,
    text: [message.headline, message.description, message.instruction, ...phoneTexts].join('\n'),
    updates: message.references,
    cancels: message.isCancel,
    readBy: 'rules',
  };
}

const isOrdered = (result) => result === 'mandatory' || result === 'voluntary';

/** `safe` is not exact, but tells nobody the opposite of the truth: mostly it is `unclear`. */
function markOf(wanted, got) {
  if (wanted.result === got.result && wanted.mustShelter === got.mustShelter) return 'exact';
  const missesOrder = isOrdered(wanted.result) && ![wanted.result, 'unclear'].includes(got.result);
  const inventsOrder = isOrdered(got.result) && got.result !== wanted.result;
  const hidesDoubt = wanted.result === 'unclear' && got.result !== 'unclear';
  const missesShelter = wanted.mustShelter && !got.mustShelter && !got.mayShelter;
  const inventsShelter = got.mustShelter && !wanted.mustShelter;
  return missesOrder || inventsOrder || hidesDoubt || missesShelter || inventsShelter ? 'wrong' : 'safe';
}

/** Each household of the scene, with what it is told and its mark. */
export function play(scene) {
  const orders = scene.messages.map((message) => toOrder(message, scene));
  const now = Date.parse(orders.at(-1).issuedAt) + MINUTE;
  return scene.asks.map((ask) => {
    const home = {
      point: ask.inPolygon ? INSIDE : OUTSIDE,
      counties: [scene.county],
      zones: ask.zone ? [ask.zone] : [],
      isGeneralArea: false,
      kind: ask.home,
    };
    const { result, shelter } = orderAt(orders, home, now);
    const got = {
      result,
      mustShelter: shelter?.isCertain === true,
      mayShelter: shelter?.isCertain === false,
    };
    return { scene: scene.name, ask, got, mark: markOf(ask, got), orders };
  });
}
