import { accountRoutes } from './accountRoutes.js';
import { adminRoutes } from './adminRoutes.js';
import { apiDescription } from './answers/service.js';
import { booksRoutes } from './booksRoutes.js';
import { coopRoutes } from './coopRoutes.js';
import { driverRoutes } from './driverRoutes.js';
import { describeRoutes } from './openapi.js';
import { paymentRoutes } from './paymentRoutes.js';
import { placeRoutes } from './placeRoutes.js';
import { profileRoutes } from './profileRoutes.js';
import { rideRoutes } from './rideRoutes.js';
import { serviceRoutes } from './serviceRoutes.js';

let description;

export const routes = [
  {
    method: 'get',
    path: '/openapi.json',
    access: 'public',
    summary: 'This description of the API',
    answer: apiDescription,
    handle: async () => (description ??= describeRoutes(routes)),
  },
  ...serviceRoutes,
  ...accountRoutes,
  ...placeRoutes,
  ...paymentRoutes,
  ...rideRoutes,
  ...driverRoutes,
  ...profileRoutes,
  ...coopRoutes,
  ...adminRoutes,
  ...booksRoutes,
];
