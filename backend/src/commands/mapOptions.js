// Reads --area and --reach, which the co-op commands and the demo share.
import { Refusal } from '../refusal.js';
import { resolveArea } from '../services/coops/areaOption.js';
import { withProgress } from './terminal.js';

/** Half way round the world, so it keeps any extract whole. */
const MAX_REACH_KM = 20_000;

/** In whole km, rounded up. "1,000" could mean either of two things, and is refused. */
export function readReach(typed) {
  if (typed === undefined) return undefined;
  const [, number] = /^(\d+([.,]\d{1,2})?)\s*(km)?$/i.exec(typed.trim()) ?? [];
  if (number) return Math.min(MAX_REACH_KM, Math.ceil(Number(number.replace(',', '.'))));
  throw new Refusal(400, 'invalid', `--reach ${typed}: Give kilometres, such as 80 or 1000.`);
}

export const readArea = ({ area, map }) =>
  withProgress((onProgress) => resolveArea(area, map, onProgress));
