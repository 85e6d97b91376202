import { useEffect, useRef, useState } from 'react';
import { cameraFor, isCloseEnough, WORLD_VIEW } from './camera';

/**
 * Keeps `points` in view until the user moves the map. It takes over again on `follow()`, and when
 * `scene` changes, since the user was then looking at something that is no longer there.
 */
export function useMapCamera({ points, viewport, scene }) {
  const surface = useRef(null);
  const shown = useRef(null);
  const [ready, setReady] = useState(false);
  const [yieldedScene, setYieldedScene] = useState(null);
  const following = yieldedScene !== scene;
  const wanted = points.length > 0 ? cameraFor(points, viewport) : null;
  const [initialCamera] = useState(wanted ?? WORLD_VIEW);

  useEffect(() => {
    if (!ready || !following || !wanted) return;
    const last = shown.current;
    if (last?.height === viewport.height && isCloseEnough(last, wanted)) return;
    surface.current?.moveTo(wanted, { animated: last !== null });
    shown.current = { ...wanted, height: viewport.height };
  });

  function yieldToUser() {
    shown.current &&= { ...shown.current, height: null };
    setYieldedScene(scene);
  }

  return {
    surface,
    initialCamera,
    following,
    onReady: () => setReady(true),
    yieldToUser,
    follow: () => setYieldedScene(null),
    /** Goes to a point once, without following it. */
    visit(point) {
      yieldToUser();
      surface.current?.moveTo(cameraFor([point], viewport), { animated: true });
    },
  };
}
