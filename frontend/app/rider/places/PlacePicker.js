import { useState } from 'react';
import { useBrowserBack } from '../../../components/kit';
import { PinPicker } from './PinPicker';
import { PlaceSearch } from './PlaceSearch';

/** Search and pin for a destination, as one screen that needs no routes of its own. */
export function PlacePicker({ title, near, pinAt, onPick, onClose }) {
  const [pin, setPin] = useState(null);
  const closePin = () => setPin(null);
  useBrowserBack(pin !== null, closePin);
  const shared = { end: 'drop', onPick };
  if (pin) return <PinPicker {...shared} near={pinAt} draft={pin} onClose={closePin} />;
  return <PlaceSearch {...shared} near={near} title={title} onPin={setPin} onClose={onClose} />;
}
