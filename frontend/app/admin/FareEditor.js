import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { RATE_NAMES } from '../../../common/fields.js';
import { formatAmount } from '../../../common/money.js';
import {
  Button,
  Card,
  Notice,
  QueryView,
  Row,
  Screen,
  Text,
  useConfirm,
  useShortScreen,
  useHalfRow,
} from '../../components/kit';
import { FormField } from '../../components/kit/form';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { selectUser } from '../../store/account/slice';
import { useWithdrawFaresMutation } from '../../store/admin/endpoints';
import { useCoopQuery } from '../../store/coops/endpoints';
import { ComingFares } from '../shared/fares/ComingFares';
import { describeChanges, RATE_LABELS } from '../shared/fares/rates';
import { BriefFarePreview, FarePreview } from './fares/FarePreview';
import { useFareForm } from './fares/useFareForm';

const HEADER = { title: 'Fare table', back: true };

const WITHDRAW = {
  title: 'Withdraw this change?',
  message: 'The fares then stay as they are on that day.',
  confirmLabel: 'Yes, withdraw',
};

function Withdraw({ version }) {
  const confirm = useConfirm();
  const [withdrawFares, { isLoading }] = useWithdrawFaresMutation();
  const withdraw = async () => (await confirm(WITHDRAW)) && withdrawFares(version);
  return (
    <Button compact variant="secondary" title="Withdraw" loading={isLoading} onPress={withdraw} />
  );
}

function Editor({ coop }) {
  const { currency } = coop;
  const { form, table, rates, changed, overtaken, publish } = useFareForm(coop);
  const { dirtyFields, isSubmitting } = form.formState;
  const preview = { rates, version: table.version, currency };
  const short = useShortScreen();
  const cell = useHalfRow(125);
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
      <ComingFares coop={coop} footer={({ version }) => <Withdraw version={version} />} />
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
              style={cell}
            />
          ))}
          <View style={cell} />
        </Row>
        <FormField
          form={form}
          name="startsOn"
          label="Start on a later day"
          placeholder="YYYY-MM-DD"
          hint="The new fares apply from 00:00 on that day. Leave it empty to start at once."
          autoCorrect={false}
        />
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
