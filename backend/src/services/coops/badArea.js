import { Refusal } from '../../refusal.js';

export const DRAW_IT =
  'Draw it as a polygon, for example at geojson.io or in Google My Maps, or give the name of a boundary.';

export const badArea = (problem) => new Refusal(400, 'bad_area', `The area ${problem}`);
