import { useNavigation } from '@react-navigation/native';
import {
  Button,
  Divider,
  FareLines,
  Icon,
  Row,
  Text,
  Touchable,
  useShortScreen,
} from '../../../components/kit';
import { formatCard } from '../../../utils/format';
import { FareTerms, QuoteHeadline } from './QuoteParts';

export function QuoteDetails({ quote }) {
  // The headline has the total, and the terms must be read without scrolling.
  const short = useShortScreen();
  return (
    <>
      <QuoteHeadline quote={quote} />
      {!short && <Divider />}
      <FareLines lines={quote.lines} currency={quote.currency} total={short ? null : quote.fare} />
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
