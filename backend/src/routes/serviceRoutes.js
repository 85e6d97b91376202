import * as service from '../controllers/serviceController.js';
import { config, health } from './answers/service.js';

export const serviceRoutes = [
  {
    method: 'get',
    path: '/health',
    access: 'public',
    summary: 'Whether the service and its database are ready',
    answer: health,
    handle: service.health,
  },
  {
    method: 'get',
    path: '/config',
    access: 'public',
    summary: 'What the app needs to know before sign-in',
    answer: config,
    handle: service.config,
  },
];
