// Ways to see into the map's canvas. Each waits for the map that is on the screen.
import { expect } from '@playwright/test';
import { shellStrings } from '@storm/strings/shell';

const onMap = (page, read, given) => page.locator('[data-testid=map]:visible').evaluate(read, given);

/** Where the map is: `{ lat, lon, zoom }`. */
export const mapCamera = (page) =>
  onMap(page, ({ map }) => ({ lat: map.getCenter().lat, lon: map.getCenter().lng, zoom: map.getZoom() }));

/** The properties of what a layer has drawn so far. Use it with `expect.poll`. */
export const drawnIn = (page, layerId) =>
  onMap(
    page,
    ({ map }, id) =>
      map.getLayer(id) ? map.queryRenderedFeatures({ layers: [id] }).map(({ properties }) => properties) : [],
    layerId,
  );

/** The layers as the renderer holds them, from the bottom. */
export const mapLayers = (page) => onMap(page, ({ map }) => map.getStyle()?.layers ?? []);

/** Where a point is on the page. */
export const onScreen = (page, point) =>
  onMap(
    page,
    (element, { lat, lon }) => {
      const [{ x, y }, { left, top }] = [element.map.project([lon, lat]), element.getBoundingClientRect()];
      return { x: left + x, y: top + y };
    },
    point,
  );

export async function tapMap(page, point) {
  // The map grows as a toast leaves, which would move the point.
  await expect(page.getByText(shellStrings.en.fetchFailures.source)).toBeHidden();
  const { x, y } = await onScreen(page, point);
  await page.mouse.click(x, y);
}

/** Puts `point` in the middle, or at the page's `spot`. Until the map has drawn again, its symbols take taps where they were. */
export async function moveMap(page, { lat, lon }, zoom, spot) {
  function jump(element, { center, level, at }) {
    const [{ map }, { left, top, width, height }] = [element, element.getBoundingClientRect()];
    map.jumpTo({ center, zoom: level });
    if (at) map.panBy([left + width / 2 - at.x, top + height / 2 - at.y], { animate: false });
    element.isAtRest = false;
    map.once('idle', () => (element.isAtRest = true));
  }
  await onMap(page, jump, { center: [lon, lat], level: zoom, at: spot });
  await expect.poll(() => onMap(page, ({ isAtRest }) => isAtRest), 'The map comes to rest').toBe(true);
}

/** The tallest stretch down the middle of the map that no control covers: `{ x, y }` of its centre, and its `height`. */
export const clearStretch = (page) =>
  onMap(page, ({ map }) => {
    const canvas = map.getCanvas();
    const { left, width, top, bottom } = canvas.getBoundingClientRect();
    const x = left + width / 2;
    let [height, tallest] = [0, { x, y: top, height: 0 }];
    for (let y = top; y < bottom; y++) {
      height = document.elementFromPoint(x, y) === canvas ? height + 1 : 0;
      if (height > tallest.height) tallest = { x, y: y - height / 2, height };
    }
    return tallest;
  });

/** The share of the whole screen in which the map shows, with no control, tag or bar over it. */
export const mapShare = (page) =>
  onMap(page, ({ map }) => {
    const canvas = map.getCanvas();
    // Tags let a finger through, but not the eye.
    const tags = [...document.querySelectorAll('[data-testid=map-tag]')].map((tag) =>
      tag.getBoundingClientRect(),
    );
    const isUnderTag = (x, y) =>
      tags.some(({ left, right, top, bottom }) => x >= left && x < right && y >= top && y < bottom);
    let [seen, all] = [0, 0];
    for (let y = 1; y < innerHeight; y += 2) {
      for (let x = 3; x < innerWidth; x += 6, all++) {
        if (document.elementFromPoint(x, y) === canvas && !isUnderTag(x, y)) seen++;
      }
    }
    return seen / all;
  });

/** Brings `point` clear of the controls, and taps it once the layer is drawn around it. */
export async function tapLayerAt(page, layerId, point, zoom) {
  await moveMap(page, point, zoom, await clearStretch(page));
  await expect.poll(() => drawnIn(page, layerId)).not.toEqual([]);
  await tapMap(page, point);
}
