import { useNavigation } from '@react-navigation/native';
import {
  Button,
  Card,
  EmptyState,
  IconButton,
  ListRow,
  Pill,
  QueryView,
  Screen,
  Text,
  useConfirm,
} from '../../components/kit';
import { useAddCard } from '../../components/payment/useAddCard';
import {
  useCardsQuery,
  useRemoveCardMutation,
  useSetDefaultCardMutation,
} from '../../store/account/cards';
import { tones } from '../../theme';
import { formatCard } from '../../utils/format';

function consequenceOfRemoving(card, isLast) {
  if (isLast) return 'You will need to add a card before your next ride.';
  return card.isDefault ? 'Your newest other card becomes the default.' : null;
}

function SavedCard({ card, isLast }) {
  const confirm = useConfirm();
  const [setDefault, promoting] = useSetDefaultCardMutation();
  const [removeCard, removing] = useRemoveCardMutation();
  const name = formatCard(card);

  async function remove() {
    const question = {
      title: `Remove ${name}?`,
      message: consequenceOfRemoving(card, isLast),
      confirmLabel: 'Remove card',
      danger: true,
    };
    if (await confirm(question)) removeCard(card.id);
  }

  return (
    <Card>
      <ListRow
        icon="card-outline"
        title={name}
        detail={card.wasDeclined && 'Recently declined'}
        right={
          <IconButton
            icon="trash-outline"
            label={`Remove ${name}`}
            color={tones.danger.text}
            disabled={removing.isLoading}
            onPress={remove}
          />
        }
      />
      {card.isDefault ? (
        <Pill label="Default" tone="good" icon="checkmark" />
      ) : (
        <Button
          compact
          variant="secondary"
          title="Make default"
          accessibilityLabel={`Make default: ${name}`}
          loading={promoting.isLoading}
          onPress={() => setDefault(card.id)}
        />
      )}
    </Card>
  );
}

function CardsScreen({ back, coopId, onAdded }) {
  const cards = useCardsQuery(coopId);
  const { addCard, adding } = useAddCard(coopId);

  async function add() {
    if (await addCard()) onAdded?.();
  }

  return (
    <Screen
      title="Payment methods"
      back={back}
      footer={<Button title="Add a card" icon="add" loading={adding} onPress={add} />}
    >
      <QueryView query={cards}>
        {(saved) =>
          saved.length === 0 ? (
            <EmptyState icon="card-outline" title="No cards yet">
              Rides are cashless. Add a card, and nothing is taken until you ride.
            </EmptyState>
          ) : (
            <>
              {saved.map((card) => (
                <SavedCard key={card.id} card={card} isLast={saved.length === 1} />
              ))}
              <Text variant="small">
                Card numbers stay with the payment processor. The co-op never sees them.
              </Text>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}

export const CardsTab = () => <CardsScreen />;

/** The same list, pushed over the quote that needs a card. */
export function PaymentMethods({ route }) {
  const navigation = useNavigation();
  const { returnToQuote, coopId } = route.params ?? {};
  return <CardsScreen back coopId={coopId} onAdded={() => returnToQuote && navigation.goBack()} />;
}
