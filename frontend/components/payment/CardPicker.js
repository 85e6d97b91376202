import { useCardsQuery } from '../../store/account/cards';
import { formatCard } from '../../utils/format';
import { Button, Choice, ModalSheet, QueryView } from '../kit';
import { useAddCard } from './useAddCard';

const asOption = (card) => ({
  value: card.id,
  title: formatCard(card),
  detail: card.wasDeclined ? 'Recently declined' : card.isDefault && 'Default',
  icon: 'card-outline',
});

function OpenCardPicker({ title = 'Pay with', coopId, selectedId, onPick, onClose, children }) {
  const cards = useCardsQuery(coopId);
  const { addCard, adding } = useAddCard(coopId);

  async function addAndPick() {
    const card = await addCard();
    if (card) onPick(card);
  }

  return (
    <ModalSheet
      visible
      title={title}
      onClose={onClose}
      footer={
        <Button
          title="Add a card"
          icon="add"
          variant="secondary"
          loading={adding}
          onPress={addAndPick}
        />
      }
    >
      {children}
      <QueryView query={cards}>
        {(saved) => (
          <Choice
            label="Saved cards"
            value={selectedId}
            options={saved.map(asOption)}
            onChange={(id) => onPick(saved.find((card) => card.id === id))}
          />
        )}
      </QueryView>
    </ModalSheet>
  );
}

/** A sheet for choosing a saved card or adding another. */
export const CardPicker = ({ visible, ...props }) => visible && <OpenCardPicker {...props} />;
