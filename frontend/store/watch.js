import { REHYDRATE } from 'redux-persist';

/** Matches the action that brings back what was saved on the device. */
export const isRehydration = (action) => action.type === REHYDRATE;

/**
 * Returns `watch(select, onChange)`, which calls `onChange(value, before)` for the first value that
 * `select` gives, unless that is undefined, and once for each later one.
 */
export const watcherOf = (listen) => (select, onChange) => {
  let seen;
  listen({
    predicate: (_action, state) => select(state) !== seen,
    effect(_action, { getState }) {
      // An earlier listener may have changed the state since the predicate saw it.
      const before = seen;
      seen = select(getState());
      if (seen !== before) onChange(seen, before);
    },
  });
};
