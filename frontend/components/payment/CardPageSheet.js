import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';
import { SECOND } from '../../../common/rules.js';
import { recheckCardSetup, useCardSetupQuery } from '../../store/account/cardSetups';
import { colors } from '../../theme';
import { Button, ModalSheet, Notice, Text, toast } from '../kit';
import { useOutsidePage } from './useOutsidePage';

const LOOK_EVERY_MS = 3 * SECOND;

/** Stays open while the person is on the processor's page. It answers with the card, or null. */
export function CardPageSheet({ setup, onAnswer }) {
  const dispatch = useDispatch();
  const { data, error } = useCardSetupQuery(setup.id, { pollingInterval: LOOK_EVERY_MS });
  const onBack = () => dispatch(recheckCardSetup(setup.id));
  const open = useOutsidePage(setup.url, { atOnce: true, onBack });

  const finish = useEffectEvent(() => {
    if (!data.card) toast.error('That card could not be saved. Try another.');
    onAnswer(data.card);
  });
  const isOver = Boolean(data) && data.status !== 'open';
  useEffect(() => {
    if (isOver) finish();
  }, [isOver]);

  return (
    <ModalSheet
      visible
      title="Add a card"
      onClose={() => onAnswer(null)}
      footer={<Button title="Open the card page" icon="open-outline" onPress={open} />}
    >
      <Text color={colors.muted}>
        Enter your card on the card service’s own page. It shows up here as soon as it is saved.
      </Text>
      {error && <Notice tone="warning" icon="alert-circle-outline" title={error.message} />}
    </ModalSheet>
  );
}
