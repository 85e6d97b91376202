import { act, screen } from '@testing-library/react-native';
import { DOUBLE_TAP_MS } from '../../../components/kit/Button';
import { useBrowserBack } from '../../../components/kit/useBrowserBack';
import { bodiesOf, moveMapTo, standInServedTown } from '../../../test/booking';
import { aQuote, PLACES } from '../../../test/fixtures';
import { advance, press } from '../../../test/render';
import { renderApp } from '../../../test/renderApp';
import { server } from '../../../test/server';

jest.mock('../../../components/kit/useBrowserBack');

const north = ({ lat, lng }, metres) => ({ lat: lat + metres / 111_380, lng });
const kerb = (place, walkM) => ({ ...north(place, walkM), walkM });

async function openQuote(fields) {
  server.on('POST /quote', ({ body }) =>
    aQuote({ ...fields, ...(body.meetingPoint && { meetingPoint: kerb(PLACES.square, 10) }) }),
  );
  await renderApp();
  await press(/City Park/);
  await advance(100);
  await advance(DOUBLE_TAP_MS);
}

beforeEach(standInServedTown);

test('a few steps to the car, on a road with no toll, need no mention', async () => {
  await openQuote({ meetingPoint: kerb(PLACES.square, 30), dropPoint: kerb(PLACES.park, 4) });
  expect(screen.getByRole('button', { name: 'Request' })).toBeEnabled();
  expect(screen.queryByText(/walk|toll/i)).toBeNull();
  expect(screen.queryByLabelText('Meeting point')).toBeNull();
});

test('longer walks and a toll road are shown before Request', async () => {
  const walks = { meetingPoint: kerb(PLACES.square, 82), dropPoint: kerb(PLACES.park, 41) };
  await openQuote({ ...walks, hasToll: true });
  expect(screen.getByText('Walk 80 m to meet the car')).toBeOnTheScreen();
  expect(screen.getByText('Walk 40 m from the drop-off')).toBeOnTheScreen();
  expect(screen.getByLabelText('Meeting point')).toBeOnTheScreen();
  expect(screen.getByText('Toll road, not added to your fare')).toBeOnTheScreen();
});

test('moving the meeting point keeps the pickup and gets a new price', async () => {
  await openQuote({ meetingPoint: kerb(PLACES.square, 82) });
  await press(/Move the meeting point/);

  await moveMapTo(north(PLACES.square, 600));
  expect(screen.getByText('Choose a spot within 500 m.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm meeting point' })).toBeDisabled();

  const meetingPoint = north(PLACES.square, 12);
  await moveMapTo(meetingPoint);
  await press('Confirm meeting point');
  await advance(100);
  expect(bodiesOf('POST /quote')).toEqual([
    { pickup: PLACES.square, drop: PLACES.park },
    { pickup: PLACES.square, drop: PLACES.park, meetingPoint },
  ]);
  expect(screen.getByRole('button', { name: /Walk 10 m.*Move/ })).toBeOnTheScreen();
});

test('a browser’s Back leads from moving a stop to the quote', async () => {
  await openQuote({ meetingPoint: kerb(PLACES.square, 82) });
  await press(/Move the meeting point/);
  const [, goBack] = useBrowserBack.mock.calls.findLast(([isTaken]) => isTaken);
  await act(async () => goBack());
  expect(screen.getByRole('button', { name: 'Request' })).toBeOnTheScreen();
});
