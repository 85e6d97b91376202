import * as policy from '../controllers/policyController.js';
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
  {
    method: 'get',
    path: '/privacy',
    access: 'public',
    summary: 'The privacy policy, naming each co-op and its contact',
    download: 'text/html',
    handle: policy.privacy,
  },
  {
    method: 'get',
    path: '/deletion',
    access: 'public',
    summary: 'How to ask for deletion without the phone app',
    download: 'text/html',
    handle: policy.deletion,
  },
];
