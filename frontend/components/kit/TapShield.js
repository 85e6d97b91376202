import { createContext, use, useLayoutEffect, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';
import { useElapsed } from '../../hooks/useElapsed';

export const SHIELD_MS = 400;

const RaiseContext = createContext(null);

function Shield() {
  if (useElapsed(SHIELD_MS)) return null;
  return <View testID="tap-shield" collapsable={false} style={StyleSheet.absoluteFill} />;
}

export function TapShieldProvider({ children }) {
  const [timesRaised, raise] = useReducer((times) => times + 1, 0);
  return (
    <RaiseContext value={raise}>
      {children}
      {timesRaised > 0 && <Shield key={timesRaised} />}
    </RaiseContext>
  );
}

/** Returns a function that has the next moment's taps ignored. */
export const useRaiseShield = () => use(RaiseContext);

/**
 * Takes the second half of a double tap. As a sheet opens, that would answer it unread. As it
 * closes, that would press whatever lay under its button.
 */
export function useTapShield(open) {
  const raise = useRaiseShield();
  useLayoutEffect(() => {
    if (!open) return undefined;
    raise();
    return raise;
  }, [open, raise]);
}
