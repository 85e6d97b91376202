import * as service from '../controllers/serviceController.js';

export const serviceRoutes = [
  {
    method: 'get',
    path: '/health',
    access: 'public',
    summary: 'Whether the service and its database are ready',
    handle: service.health,
  },
  {
    method: 'get',
    path: '/config',
    access: 'public',
    summary: 'What the app needs to know before sign-in',
    handle: service.config,
  },
];
