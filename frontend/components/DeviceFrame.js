/** A phone needs no frame around the app. */
export const DeviceFrame = ({ children }) => children;
