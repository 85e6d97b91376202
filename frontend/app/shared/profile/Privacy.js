import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { formatMoney } from '../../../../common/money.js';
import { DELETION_DAYS } from '../../../../common/rules.js';
import { Button, Card, Stack, Text, toast, useConfirm } from '../../../components/kit';
import { requestDeletion } from '../../../store/account/profile';

const STATEMENT = {
  'What is kept':
    'Your name, photo and phone number or e-mail, your trips and ratings, and the brand and last four digits of your cards. For drivers, also the vehicle and the last position.',
  'Who sees it':
    'Those you share a ride with see the trip and your name, photo and rating, never your phone number or e-mail. The co-op’s admins see its rides and who gave which rating, and the contact of its drivers and of a rider who reports a problem.',
  Location:
    'A driver is followed only while online, and shown only to their own rider. A trip’s trace is deleted once it is priced. Riders are not followed.',
  'Outside the co-op':
    'The payment processor handles your card, and on phones Google draws the map. Nothing goes to advertisers or analytics firms.',
};

function deletionQuestion({ unpaidRide }) {
  const debt = unpaidRide && formatMoney(unpaidRide.amountOwed, unpaidRide.currency);
  const paragraphs = [
    debt && `You still owe ${debt} for a ride. The co-op that is owed will see that.`,
    `You are signed out everywhere at once. Within ${DELETION_DAYS} days your name, contacts, photo, cards, vehicle, comments and the places you rode to are deleted. Amounts and dates of rides stay, without your name.`,
    'This cannot be undone, and you cannot sign in again until it is done.',
  ];
  return {
    title: 'Delete your data?',
    message: paragraphs.filter(Boolean).join('\n\n'),
    confirmLabel: 'Delete and sign out',
    danger: true,
  };
}

export function Privacy({ user }) {
  const confirm = useConfirm();
  const dispatch = useDispatch();
  const [asking, setAsking] = useState(false);

  async function deleteMyData() {
    if (!(await confirm(deletionQuestion(user)))) return;
    setAsking(true);
    try {
      await dispatch(requestDeletion());
      toast.success(`Your data will be deleted within ${DELETION_DAYS} days.`);
    } catch (error) {
      toast.error(error.message);
      setAsking(false);
    }
  }

  return (
    <Card title="Privacy">
      {Object.entries(STATEMENT).map(([subject, text]) => (
        <Stack key={subject} gap={2}>
          <Text variant="strong">{subject}</Text>
          <Text variant="small" style={{ lineHeight: 18 }}>
            {text}
          </Text>
        </Stack>
      ))}
      <Button title="Delete my data" variant="danger" loading={asking} onPress={deleteMyData} />
    </Card>
  );
}
