import Toast from 'react-native-toast-message';

const show = (type) => (message, title) =>
  Toast.show({ type, text1: title, text2: message, visibilityTime: 5000 });

export const toast = { error: show('error'), success: show('success'), info: show('info') };
