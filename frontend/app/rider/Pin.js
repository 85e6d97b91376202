import { PinPicker } from './places/PinPicker';
import { endIn, usePlanning } from './places/usePlanning';

export function Pin({ route }) {
  const end = endIn(route);
  const { plan, ...planned } = usePlanning();
  return (
    <PinPicker
      end={end}
      near={planned[end] ?? planned.pickup ?? planned.position ?? planned.drop}
      typed={route.params?.label}
      onPick={(place) => plan({ [end]: place })}
    />
  );
}
