// A page has no background location: it shares its position only while it is open.
export const startLocationTask = async () => false;
export const stopLocationTask = async () => {};
export const isLocationTaskRunning = async () => false;
