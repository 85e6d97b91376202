import { useNavigation } from '@react-navigation/native';
import { Button, Divider, FareLines, Icon, Row, Text, Touchable } from '../../../components/kit';
import { formatCard } from '../../../utils/format';
import { FareTerms, QuoteHeadline } from './QuoteParts';

export function QuoteDetails({ quote }) {
  return (
    <>
      <QuoteHeadline quote={quote} />
      <Divider />
      <FareLines lines={quote.lines} currency={quote.currency} total={quote.fare} />
      <FareTerms quote={quote} />
    </>
  );
}

export function PaymentRow({ quote, payment: { card, hasNoCard, changeCard } }) {
  const navigation = useNavigation();
  const cardName = hasNoCard ? 'Add a card' : card && formatCard(card);
  return (
    <Row between>
      <Touchable
        label={card ? `${cardName}: change card` : 'Add a card'}
        onPress={changeCard}
        style={{ flexShrink: 1 }}
      >
        <Row gap="sm">
          <Icon name="card" />
          <Text numberOfLines={1}>{cardName}</Text>
          <Icon name="chevron-down" size={16} />
        </Row>
      </Touchable>
      <Button
        title="Our fares"
        variant="text"
        compact
        onPress={() => navigation.navigate('OurFares', { coopId: quote.coopId })}
      />
    </Row>
  );
}
