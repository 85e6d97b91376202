import { useState } from 'react';
import { EmptyState, PagedList, Screen, Segments } from '../../components/kit';
import { useMembersInfiniteQuery } from '../../store/admin/endpoints';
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
  const query = useMembersInfiniteQuery(status, useFreshWhileShown());
  return (
    <Screen title={title} back scroll={false}>
      <Segments
        value={status}
        onChange={setStatus}
        options={statuses.map((value) => ({ value, title: LISTS[value].title }))}
      />
      <PagedList
        query={query}
        keyOf={(member) => member.userId}
        renderItem={(member) => <MemberCard member={member} />}
        empty={
          <EmptyState icon="people-outline" title={LISTS[status].none}>
            {LISTS[status].hint}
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
