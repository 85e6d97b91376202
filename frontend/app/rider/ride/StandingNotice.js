import { useDispatch, useSelector } from 'react-redux';
import { Notice } from '../../../components/kit';
import { noticeSeen, selectAttention } from '../../../store/ride/attention';
import { standingNotice } from '../../../store/ride/riderNotice';

export function StandingNotice({ ride }) {
  const dispatch = useDispatch();
  const { seenNotice, uncancelledRideId } = useSelector(selectAttention);
  const notice = standingNotice(ride);
  if (!notice || notice.key === seenNotice || uncancelledRideId === ride.id) return null;
  return (
    <Notice
      tone={notice.tone}
      title={notice.title}
      onClose={() => dispatch(noticeSeen(notice.key))}
    >
      {notice.body}
    </Notice>
  );
}
