import { z } from 'zod';
import { personName, signInCode, text } from '../../../common/fields.js';
import * as account from '../controllers/accountController.js';
import { codeSent, signedIn, user } from './answers/accounts.js';

const contact = text({ what: 'your phone number or e-mail', max: 254 });

export const accountRoutes = [
  {
    method: 'post',
    path: '/auth/code',
    access: 'public',
    summary: 'Send a one-time code to a phone number or e-mail',
    body: z.object({ contact }),
    answer: codeSent,
    handle: account.sendCode,
  },
  {
    method: 'post',
    path: '/auth/verify',
    access: 'public',
    summary: 'Exchange the code for a token and the user',
    body: z.object({ contact, code: signInCode }),
    answer: signedIn,
    handle: account.verify,
  },
  {
    method: 'post',
    path: '/auth/sign-out',
    access: 'user',
    summary: 'End this sign-in',
    handle: account.signOut,
  },
  {
    method: 'get',
    path: '/me',
    access: 'user',
    summary: 'Your account',
    answer: user,
    handle: account.show,
  },
  {
    method: 'patch',
    path: '/me',
    access: 'user',
    summary: 'Change your name',
    body: z.object({ name: personName }),
    answer: user,
    handle: account.rename,
  },
];
