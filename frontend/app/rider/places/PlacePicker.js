import { useState } from 'react';
import { PinPicker } from './PinPicker';
import { PlaceSearch } from './PlaceSearch';

/** Search and pin for a destination, as one screen that needs no routes of its own. */
export function PlacePicker({ title, near, onPick, onClose }) {
  const [pin, setPin] = useState(null);
  const shared = { end: 'drop', near, onPick };
  if (pin) return <PinPicker {...shared} typed={pin.typed} onClose={() => setPin(null)} />;
  return (
    <PlaceSearch {...shared} title={title} onPin={(typed) => setPin({ typed })} onClose={onClose} />
  );
}
