import { createAction } from '@reduxjs/toolkit';

export const socketConnected = createAction('realtime/connected');
export const socketDisconnected = createAction('realtime/disconnected');
/** The ride has been read afresh from the server. */
export const resynced = createAction('realtime/resynced');
/** A ping got its reply over HTTP. In a pocket, nothing else may tell that there is signal. */
export const pingAnswered = createAction('realtime/pingAnswered');
export const offerReceived = createAction('realtime/offerReceived');
export const offerClosed = createAction('realtime/offerClosed');
