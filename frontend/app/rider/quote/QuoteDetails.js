import { useNavigation } from '@react-navigation/native';
import {
  Button,
  Divider,
  FareLines,
  Icon,
  Row,
  Stack,
  Text,
  Touchable,
  useLargeText,
  useShortScreen,
} from '../../../components/kit';
import { formatCard } from '../../../utils/format';
import { FareTerms, QuoteHeadline } from './QuoteParts';

/** `children` go under the headline, where they are seen without scrolling. */
export function QuoteDetails({ quote, children }) {
  const short = useShortScreen();
  const large = useLargeText();
  // Where not all of it fits, the terms come before the lines. The headline has the total.
  const termsFirst = short || large;
  return (
    <>
      <Stack gap={0}>
        <QuoteHeadline quote={quote} />
        {children}
      </Stack>
      {termsFirst ? <FareTerms quote={quote} /> : <Divider />}
      <FareLines
        lines={quote.lines}
        currency={quote.currency}
        total={termsFirst ? null : quote.fare}
      />
      {!termsFirst && <FareTerms quote={quote} />}
    </>
  );
}

function cardControl({ card, hasNoCard, cardsFailed, changeCard, reloadCards }) {
  const chooser = { icon: 'chevron-down', onPress: changeCard };
  if (card)
    return { ...chooser, text: formatCard(card), label: `${formatCard(card)}: change card` };
  if (hasNoCard) return { ...chooser, text: 'Add a card' };
  if (!cardsFailed) return { ...chooser, text: 'Loading cards…' };
  return {
    icon: 'refresh',
    onPress: reloadCards,
    text: 'Cards not loaded',
    label: 'Cards not loaded: retry',
    tone: 'danger',
  };
}

export function PaymentRow({ quote, payment }) {
  const navigation = useNavigation();
  const { text, label = text, icon, tone, onPress } = cardControl(payment);
  return (
    <Row between wrap style={{ rowGap: 0 }}>
      <Touchable label={label} onPress={onPress} style={{ flexShrink: 1 }}>
        <Row gap="sm">
          <Icon name="card" />
          <Text numberOfLines={1} tone={tone}>
            {text}
          </Text>
          <Icon name={icon} size={16} />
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
