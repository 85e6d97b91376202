import { createAction } from '@reduxjs/toolkit';

export const socketConnected = createAction('realtime/connected');
export const socketDisconnected = createAction('realtime/disconnected');
/** The ride has been read afresh from the server. */
export const resynced = createAction('realtime/resynced');
export const offerReceived = createAction('realtime/offerReceived');
export const offerClosed = createAction('realtime/offerClosed');
