import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { textScale } from '../../theme';

const Limit = createContext(Infinity);

/** For what does not scroll. Its text grows less, which leaves room for what does. */
export const Pinned = ({ children }) => <Limit value={textScale.pinned}>{children}</Limit>;

/** How many times its usual size the phone's setting may make a `variant` of text here. */
export const useMaxTextScale = (variant = 'body') =>
  Math.min(textScale[variant] ?? textScale.body, use(Limit));

/** How many times its usual size body text is here. */
const useTextScale = () => Math.min(useWindowDimensions().fontScale, useMaxTextScale());

export const useLargeText = () => useTextScale() >= textScale.large;

/** The style for one of two that share a wrapping row, until their text needs more than half of it. */
export function useHalfRow(leastWidth) {
  return { flexGrow: 1, flexBasis: '40%', minWidth: leastWidth * useTextScale() };
}
