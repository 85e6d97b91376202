/** On Android, Paper's Modal takes the Back button itself, and an iPhone has none. */
export function useBrowserBack() {}
