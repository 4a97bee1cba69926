import { geoJsonSource, type Source } from './overlay.ts';

let loading: Promise<Source> | undefined;

/** The map that needs no server. It is a separate download on the web, made once. */
export function loadBundledBase(): Promise<Source> {
  loading ??= import('@storm/florida/base-map').then(
    ({ baseMapFeatures }) => ({ ...geoJsonSource(baseMapFeatures()), maxzoom: 12, tolerance: 0.7 }),
    (error: unknown) => {
      loading = undefined;
      throw error;
    },
  );
  return loading;
}
