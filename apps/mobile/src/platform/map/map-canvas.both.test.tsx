import { stack } from '@maplibre/maplibre-react-native';
import { redraw } from '@storm/map-style/browser/redraw';
import { geoJsonSource, LEVELS } from '@storm/map-style/overlay';
import { drawingOf } from '@storm/map-style/style';
import { keepingUnchanged } from '@storm/map-style/unchanged';
import { fireEvent, render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { MapCanvas as MapboxCanvas } from './map-canvas.mapbox.tsx';
import { MapCanvas as MapLibreCanvas } from './map-canvas.tsx';

const mockFiles = new Map();
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.exists = mockFiles.has(this.uri);
    }
    create() {}
    write(text) {
      mockFiles.set(this.uri, text);
    }
  }
  return { Directory: Entry, File: Entry, Paths: { cache: 'file:///cache' } };
});

const base = geoJsonSource([]);
const radar = {
  sources: { frame: { type: 'raster', tiles: ['https://server.test/{z}/{x}/{y}.png'], tileSize: 512 } },
  layers: [
    { id: 'radar', source: 'frame', type: 'raster', level: 'radar', paint: { 'raster-opacity': 0.8 } },
  ],
};
const props = {
  label: 'Map',
  scheme: 'dark',
  drawing: drawingOf({ scheme: 'dark', base, overlays: [radar] }),
  camera: { centre: { lat: 28, lon: -82 }, zoom: 7 },
  glideMs: 0,
  insets: {},
  onPress: jest.fn(),
  onTilesFailed() {},
};
beforeEach(() => (globalThis.fetch = jest.fn(async () => ({ ok: true }))));
const elementWith = (wanted) => screen.UNSAFE_getAllByProps(wanted).at(-1);

test('MapLibre gets the radar under the lines, and letters from the device', () => {
  render(<MapLibreCanvas {...props} />);
  expect(screen.getByTestId('frame').props.tiles).toEqual(radar.sources.frame.tiles);
  expect(screen.getByTestId('radar').props.beforeId).toBe('base-counties');

  const { glyphs } = JSON.parse(screen.getByTestId('maplibre-Map').props.mapStyle);
  const [font] = screen.getByTestId('base-towns').props.layout['text-font'];
  const range = (name) => mockFiles.get(glyphs.replace('{fontstack}', font).replace('{range}', name));
  expect(Buffer.from(range('0-255'), 'base64').toString('latin1')).toContain('Overpass');
  expect(range('19968-20223')).toBe('');
});

test('MapLibre keeps every layer, in order, as others come and go around it', () => {
  const overlays = [...LEVELS, 'radar', 'places'].map((level, index) => ({
    sources: { [`source-${index}`]: base },
    layers: ['a', 'b'].map((name) => ({ id: name + index, source: `source-${index}`, type: 'fill', level })),
  }));
  render(<MapLibreCanvas {...props} />);
  for (const shown of fc.sample(fc.subarray(overlays), { numRuns: 30, seed: 20 })) {
    const drawing = drawingOf({ scheme: 'dark', base, overlays: shown });
    screen.rerender(<MapLibreCanvas {...props} drawing={drawing} />);
    expect(stack).toEqual(drawing.layers.map(({ id }) => id));
  }
});

test('Mapbox gets the same drawing in its own words', () => {
  render(<MapboxCanvas {...props} />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 390, height: 700 } } });
  expect(elementWith({ id: 'frame' }).props).toMatchObject({
    tileUrlTemplates: radar.sources.frame.tiles,
    tileSize: 512,
  });
  expect(elementWith({ id: 'radar' }).props).toMatchObject({
    sourceID: 'frame',
    belowLayerID: 'base-counties',
    reactStyle: { rasterOpacity: { stylevalue: { value: 0.8 } } },
  });
});

test('Mapbox reports a failed tile and no other error', () => {
  const onTilesFailed = jest.fn();
  render(<MapboxCanvas {...props} onTilesFailed={onTilesFailed} />);
  fireEvent(screen.root, 'mapLoadingError', { error: 'HTTP status code 500', sourceId: 'frame' });
  fireEvent(screen.root, 'mapLoadingError', { error: 'Failed to load glyphs' });
  expect(onTilesFailed.mock.calls).toEqual([['frame']]);
});

test.each([
  ['MapLibre', MapLibreCanvas],
  ['Mapbox', MapboxCanvas],
])('%s asks once for a tile of each raster source, and reports a refusal', async (_, Canvas) => {
  const onTilesFailed = jest.fn();
  fetch.mockResolvedValue({ ok: false });
  render(<Canvas {...props} onTilesFailed={onTilesFailed} />);
  await screen.rerenderAsync(
    <Canvas {...props} drawing={{ ...props.drawing }} onTilesFailed={onTilesFailed} />,
  );
  expect(fetch.mock.calls).toEqual([['https://server.test/7/34/53.png', { method: 'HEAD' }]]);
  expect(onTilesFailed.mock.calls).toEqual([['frame']]);
});

describe('the browser', () => {
  /** The calls that take a map from showing `before` to showing `after`. */
  function callsBetween(before, after) {
    const calls = [];
    const record = (name) => (first, second) =>
      calls.push([name, first.id ?? first, ...(typeof second === 'string' ? [second] : [])]);
    const map = new Proxy({}, { get: (_, name) => (name === 'getLayer' ? () => true : record(name)) });
    const [was, is] = [before, after].map((overlay) =>
      drawingOf({ scheme: 'dark', base, overlays: [overlay] }),
    );
    redraw(map, was, keepingUnchanged(was, is));
    return calls;
  }

  test('takes a radar step with one change of paint', () => {
    const hidden = { ...radar, layers: [{ ...radar.layers[0], paint: { 'raster-opacity': 0 } }] };
    expect(callsBetween(radar, hidden)).toEqual([['setPaintProperty', 'radar', 'raster-opacity']]);
  });

  test('replaces a source whose address changed, and puts its layer back where it was', () => {
    const moved = {
      ...radar,
      sources: { frame: { type: 'raster', tiles: ['https://server.test/new/{z}/{x}/{y}.png'] } },
    };
    expect(callsBetween(radar, moved)).toEqual([
      ['removeLayer', 'radar'],
      ['removeSource', 'frame'],
      ['addSource', 'frame'],
      ['addLayer', 'radar', 'base-counties'],
    ]);
  });
});
