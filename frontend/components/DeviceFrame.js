/** On a phone, the device is the frame. */
export const DeviceFrame = ({ children }) => children;
