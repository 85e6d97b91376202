import { Notifier } from '../../services/alerts/Notifier';
import { resynced } from '../connection/events';
import { catchUpMessages, selectAssignment } from './exchange';
import { messagesErased } from './slice';

/** Messages belong to one driver's turn at one ride, and are erased when that ends. */
export function listenToMessages({ listen, watch, dispatch }) {
  watch(selectAssignment, (_assignment, before) => {
    if (!before) return;
    dispatch(messagesErased());
    Notifier.withdraw('message');
  });
  listen({ actionCreator: resynced, effect: () => dispatch(catchUpMessages()) });
}
