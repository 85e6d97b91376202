import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import {
  AmountRow,
  Button,
  FareLines,
  ListRow,
  MapScreen,
  Row,
  Screen,
  StatTile,
  Text,
} from '../components/kit';
import { BannerFigure, MapBanner } from '../components/MapBanner';
import { tripPlanned } from '../store/booking/slice';
import { standInServedTown } from '../test/booking';
import { anOffer, driverStore, serveShift } from '../test/driving';
import { fakeSocket } from '../test/fakeSocket';
import { aRide, PLACES } from '../test/fixtures';
import { anAcceptedRide } from '../test/liveRide';
import { phone } from '../test/phone';
import { advance, makeStore, renderScreen, SETTLE_MS } from '../test/render';
import { renderRide, serverSends } from '../test/renderRide';
import { colors, size } from '../theme';
import { OfferSheet } from './driver/OfferSheet';
import { Quote } from './rider/Quote';
import { DriverCard } from './rider/ride/DriverCard';

const SMALLEST = { width: 320, height: 568 };
const LARGEST_TEXT = { ...SMALLEST, fontScale: 3 };

const button = (name) => screen.getByRole('button', { name });
const growthOf = (text) => screen.getByText(text).props.maxFontSizeMultiplier;

function expectOrder(...texts) {
  const shown = screen.getAllByText(new RegExp(texts.join('|')));
  expect(shown).toHaveLength(texts.length);
  texts.forEach((text, index) => expect(shown[index]).toHaveTextContent(text, { exact: false }));
}

async function openDriverTrip(over) {
  const { ride } = serveShift({ ride: anAcceptedRide(over) });
  await renderRide(ride, { store: driverStore({ ride }) });
}

describe('a way out does not look like the main action', () => {
  const PLAIN = { minHeight: size.touch, backgroundColor: colors.surface };

  test('while a driver is sought', async () => {
    await renderRide(aRide());
    expect(button('Cancel')).toHaveStyle(PLAIN);
    expect(screen.getByText('Cancelling now is free')).toBeOnTheScreen();
  });

  test('for a driver who has waited in vain', async () => {
    await openDriverTrip({ status: 'arrived', waitingSince: new Date(0).toISOString() });
    expect(button('Cancel ride')).toHaveStyle(PLAIN);
    expect(button('Rider didn’t come')).toHaveStyle(PLAIN);
    expect(button('Start trip')).toHaveStyle({ backgroundColor: colors.ink });
  });
});

test.each([
  ['a live screen', SMALLEST, false, '18%'],
  ['a price', SMALLEST, true, 56],
  ['a price in large text', LARGEST_TEXT, true, '18%'],
])('on the smallest phone, %s keeps its share of map', async (_, window, sheetFirst, minHeight) => {
  phone.setScreen(window);
  await renderScreen(() => <MapScreen map={() => null} sheetFirst={sheetFirst} />);
  expect(screen.getByTestId('open-map')).toHaveStyle({ minHeight });
});

describe('in the largest text', () => {
  beforeEach(() => phone.setScreen(LARGEST_TEXT));

  test('what scrolls doubles, and what is pinned around it grows less', async () => {
    await renderScreen(() => (
      <>
        <Screen title="Title" subtitle="Subtitle" footer={<Text>Screen’s footer</Text>}>
          <Text>Page</Text>
        </Screen>
        <MapScreen map={() => null} top={<Text>Card</Text>} footer={<Text>Sheet’s footer</Text>}>
          <Text>Sheet</Text>
        </MapScreen>
      </>
    ));
    expect(['Page', 'Sheet'].map(growthOf)).toEqual([2, 2]);
    for (const pinned of ['Subtitle', 'Screen’s footer', 'Card', 'Sheet’s footer']) {
      expect(growthOf(pinned)).toBe(1.4);
    }
  });

  test('an amount stays larger than a title, a title than a heading, and that than the rest', async () => {
    const variants = ['amount', 'title', 'heading', 'body'];
    await renderScreen(() =>
      variants.map((name) => (
        <Text key={name} variant={name}>
          {name}
        </Text>
      )),
    );
    const sizes = variants.map(
      (name) => StyleSheet.flatten(screen.getByText(name).props.style).fontSize * growthOf(name),
    );
    expect(sizes.map(Math.round)).toEqual([37, 34, 31, 30]);
  });

  test('a row gives its icon’s room to its words', async () => {
    await renderScreen(() => <ListRow icon="car-outline" title="Driver applications" />);
    expect(screen.UNSAFE_queryByType('Ionicons')).toBeNull();
  });

  test('a quote’s terms come before its lines, also on a tall phone', async () => {
    phone.setScreen({ fontScale: 3 });
    standInServedTown();
    const store = makeStore();
    store.dispatch(tripPlanned({ pickup: PLACES.square, drop: PLACES.park }));
    await renderScreen(Quote, { store });
    await advance(SETTLE_MS);
    expectOrder('You pay between', 'Base');
  });

  test('an offer’s distances each get a row', async () => {
    const shift = serveShift();
    await renderScreen(OfferSheet, { store: driverStore() });
    await fakeSocket.accept();
    shift.offer = anOffer();
    await serverSends('offer', shift.offer);
    const tiles = screen.UNSAFE_getAllByType(StatTile);
    expect(tiles.map(({ props }) => props.style.minWidth)).toEqual([160, 160]);
  });

  test('an amount goes under its name rather than break it', async () => {
    await renderScreen(() => <FareLines lines={aRide().lines} currency="EUR" />);
    const [line] = screen.UNSAFE_getAllByType(AmountRow);
    expect(line.findByType(Row).props.wrap).toBe(true);
    expect(screen.getByText('€6.00')).toHaveStyle({ flexShrink: 0, marginLeft: 'auto' });
  });

  test('a button with a long title stays inside its row', async () => {
    await renderScreen(() => <Button title="Print or save as PDF" />);
    expect(button('Print or save as PDF')).toHaveStyle({ maxWidth: '100%' });
  });

  test('the plate comes before the news that the driver is on the way', async () => {
    await renderRide(anAcceptedRide());
    expectOrder('MLB482', 'Amir is on the way');
  });

  test('the plate leaves the driver’s name a whole line', async () => {
    await renderRide(anAcceptedRide());
    const [, person] = screen.UNSAFE_getByType(DriverCard).findAllByType(Row);
    expect(StyleSheet.flatten(person.props.style).minWidth).toBe('100%');
  });

  test('a driver’s Cancel comes after the rider and the pickup', async () => {
    await openDriverTrip();
    expectOrder('Maja Berg', 'Pick up at', 'Cancel');
  });

  test('the banner’s figure shares a line with its detail, and leaves the title whole', async () => {
    await renderScreen(() => (
      <MapBanner title="Turn right" detail="4 min" right={<BannerFigure>230 m</BannerFigure>} />
    ));
    const lines = screen.UNSAFE_getAllByType(Row);
    expect(
      lines.map((line) =>
        within(line)
          .getAllByText(/./)
          .map(({ props }) => props.children),
      ),
    ).toEqual([['Turn right'], ['4 min', '230 m']]);
  });
});
