import { createFocusTrap } from 'focus-trap';
import { useEffect, useEffectEvent, useState } from 'react';

/** Returns props for a dialog: Tab stays inside it, and Escape calls `onEscape`. */
export function useFocusTrap(onEscape) {
  const [dialog, setDialog] = useState(null);
  const escape = useEffectEvent(() => onEscape?.());

  useEffect(() => {
    if (!dialog) return undefined;
    const trap = createFocusTrap(dialog, {
      // Not its first button: a key meant for the screen behind must not accept an offer.
      initialFocus: dialog.contains(document.activeElement) ? undefined : dialog,
      fallbackFocus: dialog,
      allowOutsideClick: true,
      delayInitialFocus: false,
      preventScroll: true,
      escapeDeactivates() {
        escape();
        return false;
      },
    }).activate();
    return () => trap.deactivate();
  }, [dialog]);

  return { ref: setDialog, tabIndex: -1, 'aria-modal': true };
}
