/** The usual messages, which take one tap. A driver whose car is moving can send only these. */
export const QUICK_MESSAGES = Object.freeze({
  rider: ['On my way down', 'I’m outside', 'Where are you?'],
  driver: ['On my way', 'I’m outside', 'Where are you?', 'OK'],
});
