import { measureLine } from '../../common/routeLine.js';
import { onRoad } from '../test/liveRide';
import { guidanceAt, progressOn } from './guidance';

const thereAndBack = measureLine([1000, 750, 500, 250, 0, 250, 500, 750, 1000].map(onRoad));

test('a street driven both ways is followed in order', () => {
  let along = null;
  const progress = [900, 700, 500, 300, 100, 10, 50, 150, 350, 550].map((metres) => {
    along = progressOn(thereAndBack, onRoad(metres), along);
    return Math.round(along / 10) * 10;
  });
  expect(progress).toEqual([100, 300, 500, 700, 900, 990, 1050, 1150, 1350, 1550]);
});

test('a car that comes out of a long tunnel is found again', () => {
  const line = measureLine([3000, 2000, 1000, 0].map(onRoad));
  expect(progressOn(line, onRoad(500), 100)).toBeCloseTo(2500, -1);
});

test('the map is framed on the next 800 m, until the end itself is that near', () => {
  const line = measureLine([3000, 2000, 1000, 0].map(onRoad));
  const frameAt = (along) => guidanceAt({ turns: [], minutes: 6 }, line, along).frame;
  const [, south, , north] = frameAt(500);
  expect(south).toBeCloseTo(onRoad(2500).lat, 4);
  expect(north).toBeCloseTo(onRoad(1700).lat, 4);
  expect(frameAt(2300)).toBeNull();
});
