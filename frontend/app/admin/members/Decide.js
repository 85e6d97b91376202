import { reason } from '../../../../common/fields.js';
import { Button, Row, Text, toast, useAsk, useConfirm } from '../../../components/kit';
import { TextQuestion } from '../../../components/TextQuestion';
import { useDecideMutation } from '../../../store/admin/endpoints';
import { DECISIONS } from './decisions';

function DecisionButton({ member, decision }) {
  const ask = useAsk();
  const confirm = useConfirm();
  const [decide, { isLoading }] = useDecideMutation();
  const { verb, status, variant, explain, confirmLabel, outcome } = decision;
  const question = { title: `${verb} ${member.name}?`, message: explain(member), confirmLabel };
  const save = (grounds) => decide({ userId: member.userId, status, ...grounds });

  const withStatement = async () =>
    (await confirm(question)) && !(await save({ licenceChecked: true, plate: member.plate })).error;

  const withReason = () =>
    ask(TextQuestion, {
      ...question,
      danger: true,
      rule: reason,
      field: { label: 'Reason', multiline: true },
      save: (text) => save({ reason: text }),
    });

  async function handlePress() {
    const decided = await (status === 'approved' ? withStatement() : withReason());
    if (decided) toast.success(`${member.name} ${outcome}.`);
  }

  return (
    <Button
      compact
      title={verb}
      accessibilityLabel={`${verb} ${member.name}`}
      variant={variant}
      loading={isLoading}
      onPress={handlePress}
      style={{ flex: 1 }}
    />
  );
}

export function Decide({ member, isSelf }) {
  const decisions = DECISIONS[member.status];
  if (decisions.length === 0) return null;
  if (isSelf) return <Text variant="small">This is you, so another admin decides.</Text>;
  return (
    <Row gap="sm">
      {decisions.map((decision) => (
        <DecisionButton key={decision.verb} member={member} decision={decision} />
      ))}
    </Row>
  );
}
