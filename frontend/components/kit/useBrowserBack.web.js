import { useEffect, useEffectEvent } from 'react';

const openSheets = [];

/** While `open`, the browser's Back calls `onBack`, if given, and leaves the screen beneath alone. */
export function useBrowserBack(open, onBack) {
  const goBack = useEffectEvent(() => onBack?.());

  useEffect(() => {
    if (!open) return undefined;
    function takeBack(event) {
      const isTopmost = openSheets.at(-1) === takeBack;
      if (!isTopmost || event.navigationType !== 'traverse' || !event.userInitiated) return;
      event.preventDefault();
      goBack();
    }
    openSheets.push(takeBack);
    window.navigation?.addEventListener('navigate', takeBack);
    return () => {
      openSheets.splice(openSheets.indexOf(takeBack), 1);
      window.navigation?.removeEventListener('navigate', takeBack);
    };
  }, [open]);
}
