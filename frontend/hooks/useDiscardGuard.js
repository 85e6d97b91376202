import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirm } from '../components/kit';

const DISCARD = {
  title: 'Discard what you typed?',
  message: 'It has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  danger: true,
};

/** Asks before the screen is left with unsaved input, by whichever kind of Back. */
export function useDiscardGuard(unsaved) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(unsaved, async ({ data }) => {
    if (await confirm(DISCARD)) navigation.dispatch(data.action);
  });
}
