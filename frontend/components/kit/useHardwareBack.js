/** Only Android has a Back button of its own. */
export function useHardwareBack() {}
