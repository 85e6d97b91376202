import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo probes an address of Google's.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchNetwork = (onChange) => NetInfo.addEventListener(onChange);
