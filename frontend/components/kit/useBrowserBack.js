/** On Android, Paper's Modal and `BackButton` take the phone's Back, and an iPhone has none. */
export function useBrowserBack() {}
