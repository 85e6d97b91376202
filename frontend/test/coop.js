import { fireEvent, screen } from '@testing-library/react-native';
import { aCoop, aQuote, aUser, RATES } from './fixtures';
import { advance, renderScreen, SETTLE_MS } from './render';

export const anAdmin = (over) =>
  aUser({
    id: 'admin-1',
    role: 'admin',
    name: 'Karin Berg',
    coopId: aCoop().id,
    coop: aCoop(),
    ...over,
  });

export const aFareTable = (over) => ({
  ...RATES,
  version: 1,
  updatedAt: '2026-03-02T12:00:00',
  effectiveAt: over?.updatedAt ?? '2026-03-02T12:00:00',
  authorName: null,
  ...over,
});

/** One co-op as the server gives it alone. `fareHistory` is newest first. */
export function aWholeCoop({ fareHistory = [aFareTable()], ...over } = {}) {
  const { km, minutes, fare, lines, fareRange } = aQuote();
  const [west, south, east, north] = aCoop().bounds;
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, south],
  ];
  return aCoop({
    areaPolygon: { type: 'Polygon', coordinates: [ring] },
    fareTable: fareHistory[0],
    fareHistory,
    example: { km, minutes, fare, lines, fareRange },
    ...over,
  });
}

export const renderAsAdmin = (Screen, options) =>
  renderScreen(Screen, { user: anAdmin(), ...options });

/** Replaces a field's text and leaves the field. */
export async function fill(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), 'blur');
  await advance(SETTLE_MS);
}
