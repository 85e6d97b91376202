import { MAX_LABEL_LENGTH } from '../../../../common/fields.js';

// A link, or coordinates.
const PASTED = /:\/\/|^geo:|\d[.,]\d{3}|\d°\s?\d/;

export const withNote = ({ label, note }) =>
  [...[label, note].filter(Boolean).join(', ')].slice(0, MAX_LABEL_LENGTH).join('');

/** What was typed beyond a house becomes the note of a pickup, and part of a drop-off's label. */
export function placeFor(end, place) {
  const { lat, lng, label, note } = place;
  if (end === 'drop') return { lat, lng, label: withNote(place) };
  return { lat, lng, label, ...(note && { note }) };
}

/** How a pin starts out from a search: in the rider's words, or at the position that was pasted. */
export function pinFor(text, [first]) {
  if (!PASTED.test(text)) return { label: withNote({ label: text }) };
  return first ? { at: { lat: first.lat, lng: first.lng } } : {};
}
