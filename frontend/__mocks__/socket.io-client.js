import { fakeSocket } from '../test/fakeSocket';

export const io = fakeSocket.open;
