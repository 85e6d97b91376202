import { useState } from 'react';

/** Returns a view's height, and the `onLayout` that measures it. */
export function useHeight() {
  const [height, setHeight] = useState(0);
  // A screen that is covered by another measures zero in a browser.
  return [height, ({ nativeEvent }) => setHeight((old) => nativeEvent.layout.height || old)];
}
