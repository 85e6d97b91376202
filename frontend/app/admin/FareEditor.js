import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { RATE_NAMES } from '../../../common/fields.js';
import { formatAmount } from '../../../common/money.js';
import {
  Button,
  Card,
  FormField,
  Notice,
  QueryView,
  Row,
  Screen,
  Text,
  useShortScreen,
} from '../../components/kit';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { selectUser } from '../../store/account/slice';
import { useCoopQuery } from '../../store/coops/endpoints';
import { describeChanges, RATE_LABELS } from '../shared/fares/rates';
import { BriefFarePreview, FarePreview } from './fares/FarePreview';
import { useFareForm } from './fares/useFareForm';

const HEADER = { title: 'Fare table', back: true };

function Editor({ coop }) {
  const { currency } = coop;
  const { form, table, rates, changed, overtaken, publish } = useFareForm(coop);
  const { dirtyFields, isSubmitting } = form.formState;
  const preview = { rates, version: table.version, currency };
  const short = useShortScreen();
  useDiscardGuard(changed);

  return (
    <Screen
      {...HEADER}
      footer={
        <>
          {short && rates && <BriefFarePreview {...preview} />}
          <Button
            title="Publish fares"
            disabled={!changed}
            loading={isSubmitting}
            onPress={() => publish()}
          />
        </>
      }
    >
      {overtaken && (
        <Notice
          tone="warning"
          icon="alert-circle-outline"
          title={`${table.authorName || 'Another admin'} changed the fares meanwhile`}
        >
          {`${describeChanges(overtaken, table, currency)}\nWhat you typed is kept. Check it before you publish.`}
        </Notice>
      )}
      <Card>
        <Row wrap align="flex-start">
          {RATE_NAMES.map((rate) => (
            <FormField
              key={rate}
              form={form}
              name={rate}
              label={RATE_LABELS[rate]}
              suffix={currency}
              hint={dirtyFields[rate] && `Now ${formatAmount(table[rate], currency)}`}
              inputMode="decimal"
              selectTextOnFocus
              style={styles.cell}
            />
          ))}
          <View style={styles.cell} />
        </Row>
      </Card>
      <FarePreview {...preview} />
      <Text variant="small">
        New quotes use the new rates. Riders and members can see every change.
      </Text>
    </Screen>
  );
}

export function FareEditor() {
  const query = useCoopQuery(useSelector(selectUser)?.coopId);
  if (query.currentData) return <Editor coop={query.currentData} />;
  return (
    <Screen {...HEADER}>
      <QueryView query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Two fields share a row, unless an amount would no longer fit.
  cell: { flexGrow: 1, flexBasis: '40%', minWidth: 140 },
});
