import type { Camera } from '@storm/map-style/camera';
import { useEffect, useEffectEvent, useState } from 'react';

/** A phone's map starts at `first`. It can `glide` to each later camera only once its style has loaded. */
export function usePhoneCamera(
  camera: Camera,
  glide: () => void,
): { first: Camera; onStyleLoaded: () => void } {
  const [first] = useState(camera);
  const [loaded, setLoaded] = useState(false);
  const follow = useEffectEvent(glide);
  useEffect(() => {
    if (loaded) follow();
  }, [loaded, camera]);
  return { first, onStyleLoaded: () => setLoaded(true) };
}
