import { z } from 'zod';
import { MAX_PINGS_PER_BATCH } from '../../../common/rules.js';
import * as driver from '../controllers/driverController.js';
import { offer, pingsStored } from './answers/dispatch.js';
import { driverProfile } from './answers/members.js';
import { inCatchUpQueue, inPingQueue } from './queues.js';
import { phoneTime, ping } from './schemas.js';

export const driverRoutes = [
  {
    method: 'put',
    path: '/driver/online',
    access: 'driver',
    summary: 'Go online or offline',
    body: z.object({ online: z.boolean() }),
    answer: driverProfile,
    handle: driver.setOnline,
  },
  {
    method: 'put',
    path: '/driver/device',
    access: 'driver',
    summary: 'Make this sign-in the one in the car',
    answer: driverProfile,
    handle: driver.driveHere,
  },
  {
    method: 'post',
    path: '/driver/pings',
    access: 'driver',
    summary: 'Store pings from the background or a backlog, and hear of any offer or ride',
    body: z.object({
      pings: z
        .array(ping)
        .max(MAX_PINGS_PER_BATCH, `Send at most ${MAX_PINGS_PER_BATCH} pings at a time.`),
      sentAt: phoneTime.nullish(),
    }),
    answer: pingsStored,
    handle: inPingQueue(driver.pings),
  },
  {
    method: 'get',
    path: '/driver/offer',
    access: 'driver',
    summary: 'Your open offer, or null',
    answer: offer.nullable(),
    handle: inCatchUpQueue(driver.offer),
  },
];
