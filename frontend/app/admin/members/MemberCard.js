import { useState } from 'react';
import { useSelector } from 'react-redux';
import { PING_FRESH_MS } from '../../../../common/rules.js';
import {
  Avatar,
  Button,
  Card,
  Divider,
  ListRow,
  Notice,
  Pill,
  RatingBadge,
  Row,
  Stack,
  Text,
} from '../../../components/kit';
import { serverNow } from '../../../services/server/clock';
import { selectCoopTimezone, selectUser } from '../../../store/account/slice';
import { formatCoopTime } from '../../../utils/coopTime';
import { formatCar, plural } from '../../../utils/format';
import { STANDINGS, vehicleRow } from '../../shared/profile/standing';
import { Decide } from './Decide';
import { plateClash } from './decisions';

const DECIDED = { approved: 'Approved', rejected: 'Rejected', suspended: 'Suspended' };

function Decision({ decision }) {
  const { status, reason, licenceChecked, changedPlate, byName, createdAt } = decision;
  const timezone = useSelector(selectCoopTimezone);
  const what = changedPlate ? `Change to ${changedPlate} ${status}` : DECIDED[status];
  return (
    <Stack gap={2} accessible>
      <Text variant="small">
        {what} by {byName ?? 'the operator'} · {formatCoopTime(createdAt, timezone)}
      </Text>
      {licenceChecked && <Text variant="small">Licence and experience checked</Text>}
      {Boolean(reason) && <Text>“{reason}”</Text>}
    </Stack>
  );
}

function Record({ decisions }) {
  const [whole, setWhole] = useState(false);
  const shown = whole ? decisions : decisions.slice(0, 1);
  const hidden = decisions.length - shown.length;
  if (decisions.length === 0) return null;
  return (
    <Stack gap="sm">
      <Divider />
      {shown.map((decision, index) => (
        <Decision key={index} decision={decision} />
      ))}
      {hidden > 0 && (
        <Button
          variant="text"
          compact
          title={`Show ${plural(hidden, 'earlier decision')}`}
          onPress={() => setWhole(true)}
          style={{ alignSelf: 'flex-start' }}
        />
      )}
    </Stack>
  );
}

function standingOf({ status, online, lastSeenAt }) {
  if (status !== 'approved') return STANDINGS[status];
  if (!online) return { label: 'Offline' };
  const heard = serverNow() - Date.parse(lastSeenAt) < PING_FRESH_MS;
  return heard
    ? { label: 'Online', tone: 'good', icon: 'radio-outline' }
    : { label: 'Online, no signal', tone: 'warning' };
}

export function MemberCard({ member }) {
  const isSelf = useSelector(selectUser)?.id === member.userId;
  const { pendingVehicle } = member;
  const clash = plateClash(member);
  return (
    <Card>
      <Row>
        <Avatar name={member.name} photoUrl={member.photoUrl} size={40} />
        <Stack gap="xs" grow>
          <Text variant="heading">{member.name}</Text>
          {Boolean(member.memberNumber) && (
            <Text variant="small">Member {member.memberNumber}</Text>
          )}
          <Row gap="sm" wrap>
            <Pill {...standingOf(member)} />
            <RatingBadge ratingAvg={member.ratingAvg} ratingCount={member.ratingCount} />
          </Row>
        </Stack>
      </Row>
      <Text selectable dataDetectorType="all">
        {member.phone ?? member.email}
      </Text>
      <ListRow {...vehicleRow(member)} />
      {pendingVehicle && (
        <Notice icon="swap-horizontal" title="Asks to change vehicle">
          {`${formatCar(pendingVehicle)} · ${vehicleRow(pendingVehicle).detail}`}
        </Notice>
      )}
      {clash && (
        <Notice tone="warning" icon="copy-outline">
          {clash}
        </Notice>
      )}
      <Record decisions={member.decisions} />
      <Decide member={member} isSelf={isSelf} />
    </Card>
  );
}
