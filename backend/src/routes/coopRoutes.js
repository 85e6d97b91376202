import { driverApplication } from '../../../common/fields.js';
import * as coop from '../controllers/coopController.js';
import * as member from '../controllers/memberController.js';
import { briefCoop, wholeCoop } from './answers/coops.js';
import { driverProfile } from './answers/members.js';
import { idParam, page } from './schemas.js';

export const coopRoutes = [
  {
    method: 'get',
    path: '/coops',
    access: 'user',
    summary: 'Every co-op on this server, oldest first',
    query: page.extend({ limit: page.shape.limit.unwrap().optional() }),
    answer: briefCoop.array(),
    handle: coop.list,
  },
  {
    method: 'get',
    path: '/coops/:id',
    access: 'user',
    summary: 'A co-op with its area, its fare table, every earlier table and a worked example',
    params: idParam,
    answer: wholeCoop,
    handle: coop.show,
  },
  {
    method: 'post',
    path: '/driver/application',
    access: 'user',
    summary: 'Apply to drive for a co-op, or change your vehicle, which needs approval again',
    body: driverApplication,
    answer: driverProfile,
    handle: member.apply,
  },
];
