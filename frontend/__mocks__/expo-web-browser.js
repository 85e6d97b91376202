import { phone } from '../test/phone';

export const openAuthSessionAsync = (url, returnUrl) =>
  new Promise((close, fail) => phone.pages.push({ url, returnUrl, close, fail }));
