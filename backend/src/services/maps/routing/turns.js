import { decodeLine } from '../../../../../common/routeLine.js';

// Valhalla's maneuver types. The others are straight on.
const TURN_KINDS = Object.entries({
  arrive: [4, 5, 6],
  right: [9, 10, 11, 18, 20, 23],
  uturn: [12, 13],
  left: [14, 15, 16, 19, 21, 24],
  roundabout: [26, 27],
});
const kindOf = (type) => TURN_KINDS.find(([, types]) => types.includes(type))?.[0] ?? 'straight';

export function turnsOf({ shape, maneuvers }) {
  const { along } = decodeLine(shape);
  return maneuvers.map(({ begin_shape_index: index, instruction, type }) => ({
    along: Math.round(along[index]),
    instruction,
    kind: kindOf(type),
  }));
}
