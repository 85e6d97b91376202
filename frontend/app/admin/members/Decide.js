import { reason } from '../../../../common/fields.js';
import { Button, Row, Text, toast, useAsk, useConfirm, useHalfRow } from '../../../components/kit';
import { TextQuestion } from '../../../components/TextQuestion';
import { useDecideMutation } from '../../../store/admin/endpoints';
import { decisionsOn, plateClash, plateToApprove } from './decisions';

function DecisionButton({ member, decision }) {
  const ask = useAsk();
  const confirm = useConfirm();
  const half = useHalfRow(110);
  const [decide, { isLoading }] = useDecideMutation();
  const { verb, status, variant, explain, confirmLabel, outcome } = decision;
  const clash = status === 'approved' && plateClash(member);
  const question = {
    title: decision.question?.(member) ?? `${verb} ${member.name}?`,
    message: [clash, explain(member)].filter(Boolean).join('\n\n'),
    confirmLabel,
  };
  // The version is the one on screen when the question opened, so a decision made since is noticed.
  const { userId, version } = member;
  const save = (grounds) => decide({ userId, status, version, ...grounds });

  const withStatement = async () =>
    (await confirm(question)) &&
    !(await save({ licenceChecked: true, plate: plateToApprove(member) })).error;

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
      style={half}
    />
  );
}

export function Decide({ member, isSelf }) {
  const decisions = decisionsOn(member);
  if (decisions.length === 0) return null;
  if (isSelf) return <Text variant="small">This is you, so another admin decides.</Text>;
  return (
    <Row gap="sm" wrap>
      {decisions.map((decision) => (
        <DecisionButton key={decision.verb} member={member} decision={decision} />
      ))}
    </Row>
  );
}
