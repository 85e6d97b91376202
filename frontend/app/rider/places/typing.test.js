import { fireEvent, screen } from '@testing-library/react-native';
import { bodiesOf, moveMapTo, searchFor, standInServedTown } from '../../../test/booking';
import { PLACES } from '../../../test/fixtures';
import { advance, press } from '../../../test/render';
import { renderApp } from '../../../test/renderApp';
import { refusal, server } from '../../../test/server';

const HOUSE = { lat: 57.71, lng: 11.98, label: '12 Mill Lane' };
const NEXT_DOOR = { lat: 57.7102, lng: 11.98 };
const FLAT = { ...HOUSE, detail: 'Westby', note: 'Apt 4' };

beforeEach(() => {
  standInServedTown();
  server.on('GET /places', [FLAT]);
});

async function searchDestination(text) {
  await renderApp();
  await press('Where to?');
  await searchFor(text);
}

async function searchPickup(text) {
  await renderApp();
  await press(/City Park/);
  await press(/^Pickup:/);
  await searchFor(text);
}

async function quotedTrip() {
  await advance(100);
  return bodiesOf('POST /quote').at(-1);
}

async function requestedNote() {
  await advance(1000);
  await press('Request');
  return bodiesOf('POST /rides')[0].note;
}

test("a destination's flat stays in its label", async () => {
  await searchDestination('12 mill lane apt 4');
  await press(/12 Mill Lane, Apt 4/);
  expect((await quotedTrip()).drop).toEqual({ ...HOUSE, label: '12 Mill Lane, Apt 4' });
});

test('an approximate pickup asks for the pin, and keeps its number and its flat', async () => {
  server.on('GET /places', [{ ...FLAT, approximate: true }]);
  await searchPickup('12 mill lane apt 4');
  expect(screen.getByText(/^Approximate · Westby/)).toBeOnTheScreen();
  await press(/12 Mill Lane/);
  expect(screen.getByText('Is the pin at the right door?')).toBeOnTheScreen();

  await moveMapTo(NEXT_DOOR);
  await press('Confirm pickup');
  expect((await quotedTrip()).pickup).toMatchObject({ ...NEXT_DOOR, label: '12 Mill Lane' });
  expect(await requestedNote()).toBe('Apt 4');
});

test('a pin keeps what was typed, even though that had results', async () => {
  await searchDestination('Side gate, Mill Lane');
  await press('Set on the map');
  await moveMapTo(NEXT_DOOR);
  await press('Confirm destination');
  expect((await quotedTrip()).drop).toEqual({ ...NEXT_DOOR, label: 'Side gate, Mill Lane' });
});

test.each([
  ['keeps its words when it is nudged', NEXT_DOOR, HOUSE.label, 'Apt 4'],
  ['is named anew when it goes elsewhere', { lat: 57.72, lng: 11.98 }, PLACES.square.label, ''],
])('a chosen pickup %s', async (_, spot, label, note) => {
  await searchPickup('12 mill lane apt 4');
  await press(/12 Mill Lane/);
  await advance(100);
  await press(/^Pickup:/);
  await press('Set on the map');
  await moveMapTo(spot);
  await press('Confirm pickup');
  expect((await quotedTrip()).pickup).toMatchObject({ ...spot, label });
  expect((await requestedNote()) ?? '').toBe(note);
});

describe('the search key, pressed before the results have come', () => {
  async function submitEarly() {
    server.on('GET /places', () => new Promise((resolve) => setTimeout(resolve, 2000, [HOUSE])));
    await renderApp();
    await press('Where to?');
    fireEvent.changeText(screen.getByLabelText(/^Search for/), '12 mill lane');
    fireEvent(screen.getByLabelText(/^Search for/), 'submitEditing');
    await advance(300);
  }

  test('waits for them', async () => {
    await submitEarly();
    await advance(2500);
    expect((await quotedTrip()).drop).toEqual(HOUSE);
  });

  test('is forgotten if the rider types on', async () => {
    await submitEarly();
    await searchFor('12 mill lane w');
    await advance(2500);
    expect(await quotedTrip()).toBeUndefined();
  });
});

test('a short link is explained, and labels no pin', async () => {
  server.on('GET /places', refusal(422, 'unreadable_link', 'A short link holds no position.'));
  await searchDestination('https://maps.app.goo.gl/Ab12');
  expect(screen.getByText('A short link holds no position.')).toBeOnTheScreen();
  expect(screen.queryByText('Retry')).toBeNull();
  expect(screen.getByText('Set on the map')).toBeOnTheScreen();
});
