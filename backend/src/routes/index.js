import { accountRoutes } from './accountRoutes.js';
import { driverRoutes } from './driverRoutes.js';
import { paymentRoutes } from './paymentRoutes.js';
import { placeRoutes } from './placeRoutes.js';
import { rideRoutes } from './rideRoutes.js';
import { serviceRoutes } from './serviceRoutes.js';

export const routes = [
  ...serviceRoutes,
  ...accountRoutes,
  ...placeRoutes,
  ...paymentRoutes,
  ...rideRoutes,
  ...driverRoutes,
];
