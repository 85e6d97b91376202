import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import { useElapsed } from '../../hooks/useElapsed';
import { REQUEST_TIMEOUT_MS } from '../../services/server/api';
import { api, pagedQuery } from '../../store/api';
import { useCoopsQuery } from '../../store/coops/endpoints';
import { aCoop } from '../../test/fixtures';
import { advance, press, renderScreen } from '../../test/render';
import { NO_ANSWER, NO_CONNECTION, server } from '../../test/server';
import {
  Button,
  EmptyState,
  FareLines,
  ModalSheet,
  PagedList,
  QueryView,
  Screen,
  Text,
  toast,
  useConfirm,
} from '.';
import { SHIELD_MS } from './TapShield';

function FirstCoop() {
  return <QueryView query={useCoopsQuery()}>{([coop]) => <Text>{coop.name}</Text>}</QueryView>;
}

test('a slow call shows a spinner, and after 15 s a retry', async () => {
  server.on('GET /coops', NO_ANSWER);
  await renderScreen(FirstCoop);
  await advance(REQUEST_TIMEOUT_MS - 1000);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

  await advance(1100);
  server.on('GET /coops', [aCoop()]);
  await press('Retry');
  expect(await screen.findByText('Harbour Ride Co-op')).toBeOnTheScreen();
});

test('an unreachable server is called "No connection"', async () => {
  server.on('GET /coops', NO_CONNECTION);
  await renderScreen(FirstCoop);
  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

const { useThingsInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({ things: pagedQuery(build, () => '/things') }),
});

function Things() {
  return (
    <PagedList
      query={useThingsInfiniteQuery()}
      renderItem={({ id }) => <Text>{id}</Text>}
      empty={<EmptyState title="Nothing yet" />}
    />
  );
}

test('a list asks for the page after its last item, until a page comes back short', async () => {
  server.on('GET /things', ({ query }) =>
    query.before ? [] : Array.from({ length: query.limit }, (_, i) => ({ id: `thing-${i}` })),
  );
  await renderScreen(Things);
  for (let i = 0; i < 3; i++) {
    fireEvent(screen.getByText('thing-0'), 'endReached');
    await advance(50);
  }
  expect(server.calls('GET /things').map(({ query }) => query.before)).toEqual([
    undefined,
    'thing-29',
  ]);
});

test('an empty list says so', async () => {
  server.on('GET /things', []);
  await renderScreen(Things);
  expect(screen.getByText('Nothing yet')).toBeOnTheScreen();
});

test.each([
  ['Remove', 'true'],
  ['Go back', 'false'],
])('a question answered with %s resolves to %s', async (button, expected) => {
  function Asker() {
    const confirm = useConfirm();
    const [answer, setAnswer] = useState();
    const ask = async () => setAnswer(await confirm({ title: 'Sure?', confirmLabel: 'Remove' }));
    return <Button title={String(answer ?? 'Ask')} onPress={ask} />;
  }
  await renderScreen(Asker);
  await press('Ask');
  await press(button);
  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(screen.queryByText('Sure?')).toBeNull();
});

test('taps are held off for a moment as a sheet opens, and again as it closes', async () => {
  function Asker() {
    const confirm = useConfirm();
    return <Button title="Ask" onPress={() => confirm({ title: 'Sure?', confirmLabel: 'Yes' })} />;
  }
  await renderScreen(Asker);
  for (const name of ['Ask', 'Go back']) {
    await press(name);
    expect(screen.getByTestId('tap-shield')).toBeOnTheScreen();
    await advance(SHIELD_MS);
    expect(screen.queryByTestId('tap-shield')).toBeNull();
  }
});

test('a sheet puts away the keyboard that would cover it, before its own fields appear', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  const drawContent = jest.fn(() => null);
  const Content = () => drawContent();
  await renderScreen(() => (
    <ModalSheet visible>
      <Content />
    </ModalSheet>
  ));
  expect(dismiss).toHaveBeenCalledTimes(1);
  expect(dismiss.mock.invocationCallOrder[0]).toBeLessThan(drawContent.mock.invocationCallOrder[0]);
});

test('a question closes when what it was about has gone', async () => {
  function Asker() {
    const confirm = useConfirm();
    return <Button title="Ask" onPress={() => confirm({ title: 'Sure?', confirmLabel: 'Yes' })} />;
  }
  const Brief = () => !useElapsed(5000) && <Asker />;
  await renderScreen(Brief);
  await press('Ask');
  expect(screen.getByText('Sure?')).toBeOnTheScreen();
  await advance(5000);
  expect(screen.queryByText('Sure?')).toBeNull();
});

test('a screen that is too long for the phone can be scrolled by keyboard', async () => {
  await renderScreen(() => <Screen title="Terms" />);
  const scroller = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scroller, 'layout', { nativeEvent: { layout: { height: 500 } } });
  fireEvent(scroller, 'contentSizeChange', 320, 500);
  expect(scroller.props.tabIndex).toBeUndefined();
  fireEvent(scroller, 'contentSizeChange', 320, 900);
  expect(scroller.props.tabIndex).toBe(0);
});

test('a tap puts a toast away, for a screen reader too', async () => {
  await renderScreen(() => <Button title="Save" onPress={() => toast.error('Not saved')} />);
  await press('Save');
  fireEvent.press(screen.getByRole('alert', { name: 'Not saved' }));
  expect(screen.queryByText('Not saved')).toBeNull();
});

test('fare lines show their arithmetic in the decimals of the currency', async () => {
  const lines = [
    { kind: 'distance', amount: 1860, quantity: 3.1, rate: 600 },
    { kind: 'cap', amount: -60 },
  ];
  await renderScreen(() => <FareLines lines={lines} currency="KWD" total={1800} />);
  expect(screen.getByText('3.1 km × 0.600')).toBeOnTheScreen();
  expect(screen.getByText('−KWD 0.060')).toBeOnTheScreen();
  expect(screen.getByText('KWD 1.800')).toBeOnTheScreen();
});
