import { useEffect, useEffectEvent, useRef } from 'react';
import { openOutsidePage } from '../../services/outsidePage';
import { toast } from '../kit';

/** Returns the function that opens a page. With `atOnce`, each new address also opens by itself. */
export function useOutsidePage(url, { atOnce, onBack } = {}) {
  const isOpen = useRef(false);

  async function open() {
    if (isOpen.current) return;
    isOpen.current = true;
    await openOutsidePage(url).catch(() => toast.error('That page could not be opened.'));
    isOpen.current = false;
    onBack?.();
  }

  const openUnasked = useEffectEvent(() => atOnce && open());
  useEffect(() => {
    if (url) openUnasked();
  }, [url]);
  return open;
}
