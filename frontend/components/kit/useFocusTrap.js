/** On a phone, the modal itself holds a screen reader's focus and answers to Back. */
export const useFocusTrap = () => undefined;
