import { createSlice } from '@reduxjs/toolkit';
import { EVENT } from '../../../common/events.js';
import { toast } from '../../services/alerts/toast';
import { request } from '../../services/server/api';
import { serverNow } from '../../services/server/clock';
import { emitWithAck } from '../../services/server/socket';
import { offerClosed, offerReceived } from '../connection/events';
import { resync } from '../ride/resync';
import { selectSwitchedOff, startedDrivingHere } from './device';
import { selectDrivenRide } from './selectors';

const slice = createSlice({
  name: 'offer',
  // `closedId` keeps a slow reply from opening an offer again.
  initialState: { current: null, closedId: null },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(offerReceived, (state, { payload: offer }) => {
        const outdated = offer.id === state.closedId || offer.expiresAt <= state.current?.expiresAt;
        if (!outdated) state.current = offer;
      })
      .addCase(offerClosed, (state, { payload: { offerId } }) => {
        state.closedId = offerId;
        if (state.current?.id === offerId) state.current = null;
      }),
});

export const offerReducer = slice.reducer;

export const selectOffer = (state) =>
  selectDrivenRide(state) || selectSwitchedOff(state) ? null : state.offer.current;

export const timeLeftOf = (offer, now = serverNow()) => Date.parse(offer.expiresAt) - now;

/** Finds an offer that was made, or withdrawn, while the socket was away. */
export const fetchOffer = () => async (dispatch, getState) => {
  const shown = getState().offer.current;
  // After a failure nothing changes, and the next reconnect or ping reply corrects it.
  const open = await request({ url: '/driver/offer' }).catch(() => shown);
  if (open) dispatch(offerReceived(open));
  else if (shown) dispatch(offerClosed({ offerId: shown.id }));
};

/** Never queued: an acceptance that arrives late would take the ride from another driver. */
export const acceptOffer = (offerId) => async (dispatch) => {
  const { ok, code, message } = await emitWithAck(EVENT.offerResponse, { offerId, accept: true });
  // Without an answer, the acceptance may still have counted.
  if (ok || code === 'offline') dispatch(startedDrivingHere());
  if (ok) await dispatch(resync());
  else toast.error(message);
  if (code !== 'offline') dispatch(offerClosed({ offerId }));
};

/** If the answer is lost, the offer runs out by itself. */
export const declineOffer = (offerId) => (dispatch) => {
  dispatch(offerClosed({ offerId }));
  return emitWithAck(EVENT.offerResponse, { offerId, accept: false });
};
