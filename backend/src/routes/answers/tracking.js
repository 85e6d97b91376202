import { z } from 'zod';
import { clockReading, id, point, polyline } from './basics.js';

const turn = z.object({
  along: z.number().describe('Metres from the start of the route'),
  instruction: z.string(),
  kind: z.enum(['straight', 'left', 'right', 'uturn', 'roundabout', 'arrive']),
});

export const route = z
  .object({
    id,
    rideId: id,
    leg: z.enum(['pickup', 'drop']),
    polyline,
    km: z.number(),
    minutes: z.number(),
    turns: z.array(turn),
  })
  .meta({ id: 'Route' });

export const driverLocation = point
  .extend({
    rideId: id,
    heading: z.number().nullable(),
    speed: z.number().nullable(),
    ts: clockReading,
    serverTime: clockReading,
    etaMin: z.number().nullable(),
    routeId: id.nullable(),
  })
  .meta({ id: 'DriverLocation' });

export const live = z.object({ route: route.nullable(), location: driverLocation.nullable() });
