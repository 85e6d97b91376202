/** A phone's Back only puts the app in the background, where a ride goes on. */
export function useLeaveWarning() {}
