import { z } from 'zod';

// The small parts that the answers of every subject are made of.

export const id = z.uuid();
export const time = z.iso.datetime();
export const day = z.iso.date();
export const clockReading = z.number().describe('Epoch milliseconds');
export const amount = z.int().describe('In the currency’s minor units');
export const currency = z.string().length(3).describe('ISO 4217');
export const count = z.int().min(0);
export const polyline = z.string().describe('An encoded polyline of precision 6');
export const point = z.object({ lat: z.number(), lng: z.number() });
export const place = point.extend({ label: z.string() });
export const kerb = point.extend({ walkM: count }).describe('Where the car stops for a place');
