import { useSelector } from 'react-redux';
import { useCoopsQuery } from '../../../store/coops';
import { selectUser } from '../../../store/session';

/** What a map shows while it does not know where the rider is. */
export function useHomeBounds() {
  const user = useSelector(selectUser);
  const { data: coops } = useCoopsQuery();
  return (user?.coop ?? coops?.[0])?.bounds;
}
