/** React Native's FormData reads the file from its address. */
export const photoPart = ({ uri, mimeType }) => ({
  uri,
  name: 'photo',
  type: mimeType ?? 'image/jpeg',
});
