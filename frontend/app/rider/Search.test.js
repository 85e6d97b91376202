import { screen } from '@testing-library/react-native';
import { bodiesOf, moveMapTo, searchFor, standInServedTown } from '../../test/booking';
import { PLACES } from '../../test/fixtures';
import { phone } from '../../test/phone';
import { advance, press } from '../../test/render';
import { renderApp } from '../../test/renderApp';
import { refusal, server } from '../../test/server';

const SPOT = { lat: 57.71, lng: 11.98 };
const STATION = { ...PLACES.station, detail: 'Station Road', distanceM: 1640 };

async function openSearch() {
  await renderApp();
  await press('Where to?');
}

async function quotedTrip() {
  await advance(100);
  return bodiesOf('POST /quote').at(-1);
}

beforeEach(() => {
  standInServedTown();
  server.on('GET /places', [STATION]);
});

test('a result has a second line and a distance, and leads to the quote', async () => {
  await openSearch();
  await searchFor('centr');
  expect(server.calls('GET /places')[0].query).toEqual({ q: 'centr', lat: 57.7, lng: 11.95 });
  expect(screen.getByText('Station Road · 1.6 km')).toBeOnTheScreen();

  await press(/Central Station/);
  expect(await quotedTrip()).toEqual({ pickup: PLACES.square, drop: PLACES.station });
});

test('a slow old reply never replaces a newer one', async () => {
  const late = (places) => new Promise((resolve) => setTimeout(resolve, 3000, places));
  server.on('GET /places', ({ query }) => (query.q === 'c' ? late([PLACES.park]) : [STATION]));
  await openSearch();
  await searchFor('c');
  await searchFor('central');
  await advance(4000);
  expect(screen.getByText('Central Station')).toBeOnTheScreen();
  expect(screen.queryByText('City Park')).toBeNull();
});

test('the pickup can be searched too, also from the quote', async () => {
  await renderApp();
  await press(/City Park/);
  await press(/^Pickup:/);
  await searchFor('centr');
  await press(/Central Station/);
  expect(await quotedTrip()).toEqual({ pickup: PLACES.station, drop: PLACES.park });
});

test('a pin is named after what is there', async () => {
  await openSearch();
  await press('Set on the map');
  server.on('GET /places/at', ({ query }) =>
    query.lat === SPOT.lat ? { label: '12 Mill Lane', lat: 57.7101, lng: 11.98 } : PLACES.square,
  );
  await moveMapTo(SPOT);
  await press('Confirm destination');
  expect((await quotedTrip()).drop).toEqual({ ...SPOT, label: '12 Mill Lane' });
});

test('with location refused and search failing, a ride can still be requested', async () => {
  Object.assign(phone, { permission: 'denied', position: null });
  server.on('GET /places(/at)?', refusal(503, 'down', 'Search is down.'));
  await renderApp();
  await press(/City Park/);

  await searchFor('Back door, 4 Mill Lane');
  expect(screen.getByText('Search is down.')).toBeOnTheScreen();
  await press(/Back door, 4 Mill Lane/);
  await moveMapTo(SPOT);
  await press('Confirm pickup');
  expect((await quotedTrip()).pickup).toEqual({ ...SPOT, label: 'Back door, 4 Mill Lane' });

  await press('Request');
  expect(server.calls('POST /rides')).toHaveLength(1);
});
