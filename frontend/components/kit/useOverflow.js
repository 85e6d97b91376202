import { useState } from 'react';
import { useHeight } from './useHeight';

/** Returns whether a `ScrollView` holds more than it shows, and the props that it needs for that. */
export function useOverflow() {
  const [room, measureRoom] = useHeight();
  const [contentHeight, setContentHeight] = useState(0);
  const overflows = room > 0 && contentHeight > room + 1;
  const scrollProps = {
    // Lets a keyboard scroll it.
    tabIndex: overflows ? 0 : undefined,
    onLayout: measureRoom,
    onContentSizeChange: (_width, height) => setContentHeight(height),
  };
  return [overflows, scrollProps];
}
