import { useState } from 'react';
import { useSelector } from 'react-redux';
import {
  Button,
  Field,
  ListRow,
  Notice,
  QueryView,
  Screen,
  Spinner,
  Stack,
  Text,
  toast,
} from '../../components/kit';
import { useConfigQuery, useSendCodeMutation } from '../../store/account/endpoints';
import { selectExpired } from '../../store/account/slice';
import { colors, space } from '../../theme';
import { reportRefusal } from './reportRefusal';
import { TownPicture } from './TownPicture';

const PHONE_HINT = 'Start a phone number with + and its country code.';
const EMAIL = { label: 'E-mail', keyboardType: 'email-address', autoComplete: 'email' };
const PHONE = {
  label: 'Phone number',
  keyboardType: 'phone-pad',
  autoComplete: 'tel',
  hint: PHONE_HINT,
};
const EITHER = {
  ...EMAIL,
  label: 'Phone number or e-mail',
  autoComplete: 'username',
  hint: PHONE_HINT,
};

function contactFieldFor({ email, phone }) {
  if (email && phone) return EITHER;
  return phone ? PHONE : EMAIL;
}

const DEMO_ROLES = {
  rider: { title: 'Try as a rider', icon: 'person-outline' },
  driver: { title: 'Try as a driver', icon: 'car-outline' },
  admin: { title: 'Try as an admin', icon: 'shield-checkmark-outline' },
};

function ContactForm({ signIn, onSent }) {
  const field = contactFieldFor(signIn);
  const [contact, setContact] = useState('');
  const [problem, setProblem] = useState(null);
  const [sendCode, { isLoading }] = useSendCodeMutation();

  async function submit() {
    if (isLoading) return;
    if (!contact.trim()) return setProblem(`Enter your ${field.label.toLowerCase()}.`);
    const { error } = await sendCode(contact.trim());
    if (error) reportRefusal(error, setProblem);
    else onSent();
  }

  return (
    <Stack>
      <Field
        {...field}
        value={contact}
        error={problem}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onChangeText={(typed) => {
          setContact(typed);
          setProblem(null);
        }}
        onSubmitEditing={submit}
      />
      <Button title="Send code" loading={isLoading} onPress={submit} />
    </Stack>
  );
}

function DemoAccounts({ accounts, onSent }) {
  const [sendCode, { isLoading, originalArgs }] = useSendCodeMutation();

  async function enter(contact) {
    if (isLoading) return;
    const { error } = await sendCode(contact);
    if (error) toast.error(error.message);
    else onSent();
  }

  return (
    <Stack gap="xs">
      <Text variant="section">Demo accounts</Text>
      {accounts.map(({ role, name, contact }) => (
        <ListRow
          key={contact}
          {...DEMO_ROLES[role]}
          detail={name}
          right={isLoading && originalArgs === contact && <Spinner size={18} />}
          chevron
          onPress={() => enter(contact)}
        />
      ))}
    </Stack>
  );
}

export function Welcome({ navigation }) {
  const config = useConfigQuery();
  const expired = useSelector(selectExpired);
  const showCode = () => navigation.navigate('Code');
  return (
    <Screen plain style={{ gap: space.xl, paddingTop: space.lg }}>
      <TownPicture />
      <Stack gap="xs">
        <Text variant="amount" role="heading">
          Co Op Rideshare
        </Text>
        <Text color={colors.muted}>
          Local drivers who own the service. Open fares, no surge, at any hour.
        </Text>
      </Stack>
      {expired && <Notice title="Your sign-in has ended">Sign in again to go on.</Notice>}
      <QueryView query={config}>
        {({ signIn, demo }) => (
          <>
            {demo && <DemoAccounts accounts={demo.accounts} onSent={showCode} />}
            <ContactForm signIn={signIn} onSent={showCode} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
