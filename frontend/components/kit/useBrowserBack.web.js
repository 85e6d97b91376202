import { useEffect, useEffectEvent } from 'react';

/** The open sheets and steps, of which only the last one takes Back. */
const takers = [];

/** While `open`, the browser's Back calls `onBack`, if given, and leaves the screen beneath alone. */
export function useBrowserBack(open, onBack) {
  const goBack = useEffectEvent(() => onBack?.());

  useEffect(() => {
    if (!open) return undefined;
    function takeBack(event) {
      const isTopmost = takers.at(-1) === takeBack;
      if (!isTopmost || event.navigationType !== 'traverse' || !event.userInitiated) return;
      event.preventDefault();
      goBack();
    }
    takers.push(takeBack);
    window.navigation?.addEventListener('navigate', takeBack);
    return () => {
      takers.splice(takers.indexOf(takeBack), 1);
      window.navigation?.removeEventListener('navigate', takeBack);
    };
  }, [open]);
}
