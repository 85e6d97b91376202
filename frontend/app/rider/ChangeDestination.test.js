import { screen } from '@testing-library/react-native';
import { LOCATION_STALE_MS, QUOTE_VALID_MS } from '../../../common/rules.js';
import { aQuote, PLACES } from '../../test/fixtures';
import { aCompletedRide, aLocation, anAcceptedRide } from '../../test/liveRide';
import { advance, currentRoute, press } from '../../test/render';
import { renderRide, serverSends } from '../../test/renderRide';
import { NO_CONNECTION, refusal, server } from '../../test/server';
import { ChangeDestination } from './ChangeDestination';

const { station } = PLACES;
const AT_STATION = { dropLat: station.lat, dropLng: station.lng, dropLabel: station.label };
const UNCAPPED = { min: 1200, max: null };
const underWay = (over) => anAcceptedRide({ version: 4, status: 'in_progress', ...over });
const pendingDestination = { quoteId: 'quote-2', ...station, fare: 1500, km: 8, minutes: 19 };

async function openPlaces() {
  await renderRide(underWay(), { screens: { ChangeDestination } });
  await press('Change destination');
  await advance(100);
}

async function chooseStation() {
  await openPlaces();
  await press(/Central Station/);
}

beforeEach(() => {
  server.on('GET /places/recent', [station]);
  server.on('POST /rides/:id/destination/quote', () =>
    aQuote({ id: 'quote-2', drop: station, fare: 1500, fareRange: UNCAPPED }),
  );
  server.on('POST /rides/:id/destination', underWay({ version: 5, pendingDestination }));
});

test('tells of the lifted cap first, and keeps the old price until the driver has it', async () => {
  await chooseStation();
  expect(screen.getByText('Changing lifts the cap on your fare')).toBeOnTheScreen();
  expect(screen.getByText(/at least €12.00/)).toBeOnTheScreen();
  expect(server.calls('POST /rides/:id/destination')).toEqual([]);

  await press('Confirm new destination');
  expect(server.calls('POST /rides/:id/destination')[0].body).toEqual({ quoteId: 'quote-2' });
  expect(screen.getByText('Waiting for Amir to get the change')).toBeOnTheScreen();
  expect(screen.getByText('€10.00')).toBeOnTheScreen();

  const price = { quotedFare: 1500, fareRange: UNCAPPED, destinationChanged: true };
  await serverSends('ride', underWay({ version: 6, ...AT_STATION, ...price }));
  expect(screen.queryByText(/Waiting for Amir/)).toBeNull();
  expect(screen.getByText('To Central Station')).toBeOnTheScreen();
  expect(screen.getByText(/at least €12.00, with no cap/)).toBeOnTheScreen();
});

test('says how far each place is from the car', async () => {
  server.on('GET /rides/:id/live', { location: aLocation(3000) });
  server.on('GET /places/recent', [PLACES.square]);
  await openPlaces();
  expect(screen.getByText('3 km')).toBeOnTheScreen();
});

test('greys a car that has gone silent, as the live trip does', async () => {
  server.on('GET /rides/:id/live', { location: aLocation(3000) });
  await chooseStation();
  await advance(LOCATION_STALE_MS + 1000);
  expect(screen.getByLabelText('Car, last known position')).toBeOnTheScreen();
});

test('says why a place is refused, and goes back to choosing', async () => {
  const tooClose = refusal(422, 'too_close', 'That is where you are already going.');
  server.on('POST /rides/:id/destination/quote', tooClose);
  await chooseStation();
  expect(screen.getByText(tooClose.message)).toBeOnTheScreen();

  await press('Choose another place');
  expect(screen.getByText('New destination')).toBeOnTheScreen();
});

test('offers a fresh price in place of a lapsed one', async () => {
  await chooseStation();
  server.on('POST /rides/:id/destination/quote', NO_CONNECTION);
  await advance(QUOTE_VALID_MS + 1000);
  expect(screen.queryByRole('button', { name: 'Confirm new destination' })).toBeNull();

  server.on('POST /rides/:id/destination/quote', () => aQuote({ fareRange: UNCAPPED }));
  await press('Refresh price');
  expect(screen.getByRole('button', { name: 'Confirm new destination' })).toBeOnTheScreen();
});

test('the price follows the car, and the one on screen is what is confirmed', async () => {
  await chooseStation();
  server.on('POST /rides/:id/destination/quote', () =>
    aQuote({ id: 'quote-3', fare: 1740, fareRange: UNCAPPED }),
  );
  await advance(16_000);
  expect(screen.getAllByText('€17.40')).not.toEqual([]);
  await press('Confirm new destination');
  expect(server.calls('POST /rides/:id/destination')[0].body).toEqual({ quoteId: 'quote-3' });
});

test('says that a change has lapsed, until the rider closes that', async () => {
  await renderRide(underWay({ pendingDestination }));
  await serverSends(
    'ride',
    underWay({ version: 5, destinationLapsedAt: new Date().toISOString() }),
  );
  await advance(60_000);
  expect(screen.getByText(/still going to City Park/)).toBeOnTheScreen();
  await press('Close: Your destination was not changed');
  expect(screen.queryByText(/still going to/)).toBeNull();
});

test('gives way to the receipt when the trip ends meanwhile', async () => {
  await chooseStation();
  await serverSends('ride', aCompletedRide());

  expect(currentRoute().name).toBe('Subject');
  expect(screen.getByText('You have arrived')).toBeOnTheScreen();
});

describe('a change that has not reached the driver', () => {
  async function keepOldPlace(answer) {
    server.on('DELETE /rides/ride-1/destination', answer);
    await renderRide(underWay({ pendingDestination }));
    await press('Undo the change');
  }

  test('can be withdrawn', async () => {
    await keepOldPlace(underWay({ version: 5 }));
    expect(screen.queryByText(/Waiting for Amir|Too late/)).toBeNull();
    expect(screen.getByText('To City Park')).toBeOnTheScreen();
  });

  test('stands if the driver got it first, and the rider is told', async () => {
    await keepOldPlace(underWay({ version: 5, ...AT_STATION }));
    expect(screen.getByText(/Amir already has the change.*Central Station/)).toBeOnTheScreen();
    expect(screen.getByText('To Central Station')).toBeOnTheScreen();
  });
});
