import { problemText } from '../../../../common/fields.js';
import { Button, Notice, toast, useAsk } from '../../../components/kit';
import { TextQuestion } from '../../../components/TextQuestion';
import { useReportProblemMutation } from '../../../store/ride/endpoints';
import { reviewNotice } from '../../../store/ride/reviewNotice';

export function ReviewStatus({ ride }) {
  const notice = reviewNotice(ride);
  if (!notice) return null;
  const isOpen = ride.review.status === 'open';
  return (
    <Notice
      tone={isOpen ? 'warning' : 'info'}
      icon={isOpen ? 'flag' : 'checkmark'}
      title={notice.title}
    >
      {notice.body}
    </Notice>
  );
}

export function ReportProblem({ ride, part }) {
  const ask = useAsk();
  const [report] = useReportProblemMutation();
  const contact = part === 'rider' ? ', with your phone number or e-mail' : '';
  async function write() {
    const sent = await ask(TextQuestion, {
      title: 'Report a problem',
      message: `It goes to the admins of ${ride.coop.name}${contact}. Their answer shows on this receipt.`,
      rule: problemText,
      field: { label: 'What went wrong?', multiline: true },
      confirmLabel: 'Send report',
      save: (text) => report({ rideId: ride.id, text }),
    });
    if (sent) toast.success('Your report is sent.');
  }
  return <Button title="Report a problem" icon="flag-outline" variant="text" onPress={write} />;
}
