import { useSelector } from 'react-redux';
import { selectUser } from '../../../store/account/slice';
import { useCoopsQuery } from '../../../store/coops/endpoints';

/** What a map shows while it does not know where the rider is. */
export function useHomeBounds() {
  const user = useSelector(selectUser);
  const { data: coops } = useCoopsQuery();
  return (user?.coop ?? coops?.[0])?.bounds;
}
