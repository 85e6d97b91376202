import { fireEvent, screen } from '@testing-library/react-native';
import { aCard, aCoop, aQuote, aRide, PLACES } from './fixtures';
import { phone } from './phone';
import { advance } from './render';
import { server } from './server';

const [WEST, SOUTH, EAST, NORTH] = aCoop().bounds;
const CORNERS = [
  [WEST, SOUTH],
  [EAST, SOUTH],
  [EAST, NORTH],
  [WEST, NORTH],
  [WEST, SOUTH],
];

/** A rider on Market Square, with a card and one recent place, in a town that a co-op serves. */
export function standInServedTown() {
  let quotes = 0;
  phone.position = { lat: PLACES.square.lat, lng: PLACES.square.lng };
  server.on('GET /config', { signIn: { email: true }, testCards: true, demo: null });
  server.on('GET /coops', [aCoop()]);
  server.on('GET /coops/:id', aCoop({ areaPolygon: { type: 'Polygon', coordinates: [CORNERS] } }));
  server.on('GET /coverage', { coop: aCoop() });
  server.on('GET /places/recent', [PLACES.park]);
  server.on('GET /places/at', PLACES.square);
  server.on('GET /payment-methods', [aCard()]);
  server.on('POST /quote', ({ body }) => aQuote({ ...body, id: `quote-${++quotes}` }));
  server.on('POST /rides', () => aRide());
}

export async function searchFor(text) {
  fireEvent.changeText(screen.getByLabelText(/^Search for/), text);
  await advance(200);
  await advance(50);
}

export async function moveMapTo({ lat, lng }) {
  const region = { latitude: lat, longitude: lng, latitudeDelta: 0.01, longitudeDelta: 0.01 };
  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', region, { isGesture: true });
  await advance(100);
}

export const bodiesOf = (pattern) => server.calls(pattern).map(({ body }) => body);
