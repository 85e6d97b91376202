import { useState } from 'react';
import { MAX_SEARCH_LENGTH } from '../../../common/fields.js';
import {
  EmptyState,
  Field,
  Icon,
  PagedList,
  QueryView,
  Screen,
  Segments,
} from '../../components/kit';
import { useDebounced } from '../../hooks/useDebounced';
import { useMemberQuery, useMembersInfiniteQuery } from '../../store/admin/endpoints';
import { MemberCard } from './members/MemberCard';
import { useFreshWhileShown } from './useFreshWhileShown';

const LISTS = {
  pending: {
    title: 'Waiting',
    none: 'No applications waiting',
    hint: 'Drivers apply at sign-up or from their profile.',
  },
  rejected: {
    title: 'Rejected',
    none: 'Nobody is rejected',
    hint: 'Rejected applicants stay here until they apply again.',
  },
  approved: {
    title: 'Active',
    none: 'No members yet',
    hint: 'Approve an application, and the driver is listed here.',
  },
  suspended: {
    title: 'Suspended',
    none: 'Nobody is suspended',
    hint: 'Suspended members stay here until they are reinstated.',
  },
};

function Drivers({ title, statuses }) {
  const [status, setStatus] = useState(statuses[0]);
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  // A search covers every status, since the admin may not know how the person stands.
  const query = useMembersInfiniteQuery(q ? { q } : { status }, useFreshWhileShown());
  const empty = q ? { none: 'Nobody found', hint: 'Try fewer words.' } : LISTS[status];
  return (
    <Screen title={title} back scroll={false}>
      <Field
        label="Search by name, number, plate or contact"
        placeholder="Name, number, plate or contact"
        hideLabel
        left={<Icon name="search" />}
        value={typed}
        onChangeText={setTyped}
        autoCorrect={false}
        maxLength={MAX_SEARCH_LENGTH}
      />
      {!q && (
        <Segments
          value={status}
          onChange={setStatus}
          options={statuses.map((value) => ({ value, title: LISTS[value].title }))}
        />
      )}
      <PagedList
        query={query}
        keyOf={(member) => member.userId}
        renderItem={(member) => <MemberCard member={member} />}
        empty={
          <EmptyState icon="people-outline" title={empty.none}>
            {empty.hint}
          </EmptyState>
        }
      />
    </Screen>
  );
}

export const Applications = () => (
  <Drivers title="Driver applications" statuses={['pending', 'rejected']} />
);

export const Members = () => <Drivers title="Members" statuses={['approved', 'suspended']} />;

export function Member({ route }) {
  const query = useMemberQuery(route.params?.userId, useFreshWhileShown());
  return (
    <Screen title="Member" back>
      <QueryView query={query}>{(member) => <MemberCard member={member} />}</QueryView>
    </Screen>
  );
}
