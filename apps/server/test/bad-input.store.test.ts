// Sends what careless clients send to every route that /openapi.json lists, with the server short of memory.
import { afterAll, beforeAll, expect, inject, test } from 'vitest';
import { createDatabase } from './postgres.ts';
import { spawnServer } from './process.ts';

/** A good value for each required field, by name. A new route with a new field fails until it has one here. */
const GOOD = {
  lat: 27.95,
  lon: -82.46,
  toLat: 28.54,
  toLon: -81.38,
  z: 6,
  x: 17,
  y: 26,
  layer: 'zones',
  q: 'Tampa',
  address: '100 Example St',
  name: 'Home',
  key: 'none',
  frame: 'national-0',
  id: `${'a'.repeat(43)}.mp3`,
  locationId: `${'a'.repeat(43)}.mp3`,
  path: '/storms',
  source: 'nws',
  pushToken: 'ExponentPushToken[careless]',
};
const ODD_TEXTS = ['', ' ', '\0', 'a\0b', '\r\n', '\u202e', '🌀', '%', "'; --", '<b>', '../..', '__proto__'];
const ODD_NUMBERS = ['NaN', 'Infinity', '1e999', '-1', '0.5', '27,95', '9'.repeat(400)];
const ODD_VALUES = [...ODD_TEXTS, '\ud800', null, true, -1, 1e308, [], [null], {}, 'x'.repeat(10_000)];

let server, routes, schemas;

beforeAll(async () => {
  const cluster = inject('postgresUrl');
  server = await spawnServer('start', {
    UPSTREAM_MIRROR: 'http://127.0.0.1:9',
    NODE_OPTIONS: '--max-old-space-size=160',
    ...(cluster && { DATABASE_URL: await createDatabase(cluster) }),
  });
  const { paths, components } = await (await fetch(`${server.url}/openapi.json`)).json();
  schemas = components.schemas;
  routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { parameters = [], requestBody }]) => {
      const body = requestBody?.content['application/json'].schema;
      return { path, method: method.toUpperCase(), parameters, body };
    }),
  );
});
afterAll(() => server.stop());

function resolved({ $ref, anyOf, ...schema }) {
  return $ref ? schemas[$ref.split('/').at(-1)] : anyOf ? resolved(anyOf[0]) : schema;
}

function goodValue(given, name) {
  const { properties, required = [], items } = resolved(given);
  if (items) return items.enum ? [] : [goodValue(items)];
  if (!properties) return GOOD[name] ?? expect.unreachable(`GOOD has no ${name}`);
  return Object.fromEntries(required.map((field) => [field, goodValue(properties[field], field)]));
}

/** Values just past each limit that a schema states. */
function pastLimits({ maxLength, minLength, maxItems, items, maximum, minimum, enum: options }) {
  return [
    ...(maxLength ? ['x'.repeat(maxLength + 1)] : []),
    ...(minLength ? ['x'.repeat(minLength - 1)] : []),
    ...(maxItems ? [Array(maxItems + 1).fill(items.enum?.[0] ?? goodValue(items))] : []),
    ...[maximum + 1, minimum - 1].filter(Number.isFinite),
    ...(options ? ['no-such-option'] : []),
  ];
}

/** Each field of a body, with a way to put a value there and leave the rest good. */
function* fieldsOf(given, path = [], bodyWith = (value) => value) {
  const schema = resolved(given);
  if (path.length) yield { field: path.join('.'), schema, bodyWith };
  if (schema.items) yield* fieldsOf(schema.items, [...path, 0], (value) => bodyWith([value]));
  for (const [name, inner] of Object.entries(schema.properties ?? {}))
    yield* fieldsOf(inner, [...path, name], (value) => bodyWith({ ...goodValue(schema), [name]: value }));
}

async function send({ path, method, parameters }, { given = {}, body, type = 'application/json' }) {
  const query = new URLSearchParams();
  for (const { name, required, schema, in: where } of parameters) {
    const value = name in given ? given[name] : required ? goodValue(schema, name) : undefined;
    if (where === 'path') path = path.replace(`{${name}}`, encodeURIComponent(value));
    else for (const each of [value ?? []].flat()) query.append(name, each);
  }
  const headers = { accept: 'application/json', ...(body !== undefined && { 'content-type': type }) };
  const reply = await fetch(`${server.url}${path}?${query}`, { method, headers, body });
  const text = await reply.text();
  const asked = `${method} ${path}?${query} ${body ?? ''}`.slice(0, 200);
  return {
    asked,
    status: reply.status,
    error: reply.ok || text.startsWith('<') ? undefined : JSON.parse(text),
  };
}

const isRefusal = ({ status, error }) => status >= 400 && status < 500 && error?.code && error.message;
const isSound = (reply) => reply.status < 400 || isRefusal(reply);
const namesField = (field) => (reply) => reply.status === 400 && reply.error.message.startsWith(field);

async function expectEach(requests, isRight) {
  const wrong = [];
  for (const [route, request] of requests) {
    const reply = await send(route, request);
    if (!isRight(reply)) wrong.push(reply);
  }
  expect.soft(wrong).toEqual([]);
}

test('an odd parameter never fails the server, and one past its limit is refused by name', async () => {
  const fields = routes.flatMap((route) => route.parameters.map((parameter) => [route, parameter]));
  expect(fields.length).toBeGreaterThan(40);
  for (const [route, { name, schema }] of fields) {
    const each = (values) => values.map((value) => [route, { given: { [name]: value } }]);
    await expectEach(each([...ODD_TEXTS, ...ODD_NUMBERS, undefined, ['1', '2']]), isSound);
    await expectEach(each(pastLimits(schema)), namesField(name));
  }
});

test('an odd field of a body never fails the server, and one past its limit is refused by name', async () => {
  const fields = routes.flatMap((route) => [...fieldsOf(route.body ?? {})].map((field) => [route, field]));
  expect(fields.length).toBeGreaterThan(20);
  for (const [route, { field, schema, bodyWith }] of fields) {
    const each = (values) => values.map((value) => [route, { body: JSON.stringify(bodyWith(value)) }]);
    await expectEach(each([...ODD_VALUES, undefined]), isSound);
    await expectEach(each(pastLimits(schema)), namesField(field));
  }
});

test('a body that is empty, broken, huge, deep or not JSON is refused', async () => {
  const broken = ['', 'null', '[]', '{}', '"text"', '{"a":', '\0', '{"__proto__":{"a":1}}'];
  const vast = [JSON.stringify('x'.repeat(70_000)), '['.repeat(15_000) + ']'.repeat(15_000)];
  const types = ['text/plain', 'application/x-www-form-urlencoded', 'nonsense'];
  const requests = routes
    .filter(({ body }) => body)
    .flatMap((route) => [
      ...[...broken, ...vast].map((body) => [route, { body }]),
      ...types.map((type) => [route, { type, body: JSON.stringify(goodValue(route.body)) }]),
    ]);
  await expectEach(requests, isRefusal);
  expect((await fetch(`${server.url}/live`)).status).toBe(200);
});
