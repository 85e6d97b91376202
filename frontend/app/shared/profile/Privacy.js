import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { formatMoney } from '../../../../common/money.js';
import { PRIVACY_STATEMENT, WHAT_DELETION_DOES } from '../../../../common/privacy.js';
import { DELETION_DAYS } from '../../../../common/rules.js';
import { Button, Card, Stack, Text, toast, useConfirm } from '../../../components/kit';
import { requestDeletion } from '../../../store/account/profile';

function deletionQuestion({ unpaidRide }) {
  const debt = unpaidRide && formatMoney(unpaidRide.amountOwed, unpaidRide.currency);
  const paragraphs = [
    debt && `You still owe ${debt} for a ride. The co-op that is owed will see that.`,
    WHAT_DELETION_DOES,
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
      {Object.entries(PRIVACY_STATEMENT).map(([subject, text]) => (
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
