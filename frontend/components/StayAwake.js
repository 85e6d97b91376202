import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

// A browser or a battery saver may refuse. The screen then dims as usual.
const ignore = () => {};

/** Keeps the screen on for as long as it is rendered. */
export function StayAwake() {
  const tag = useId();
  useEffect(() => {
    const activated = activateKeepAwakeAsync(tag);
    activated.catch(ignore);
    return () => void activated.then(() => deactivateKeepAwake(tag)).catch(ignore);
  }, [tag]);
  return null;
}
