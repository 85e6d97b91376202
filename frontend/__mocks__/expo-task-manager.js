import { phone } from '../test/phone';

export const defineTask = (name, execute) => phone.executors.set(name, execute);
