// Ways to see into the map's canvas. Each waits for the map that is on the screen.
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
  const { x, y } = await onScreen(page, point);
  await page.mouse.click(x, y);
}

export const moveMap = (page, { lat, lon }, zoom) =>
  onMap(page, ({ map }, camera) => void map.jumpTo(camera), { center: [lon, lat], zoom });
