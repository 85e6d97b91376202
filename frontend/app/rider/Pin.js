import { PinPicker } from './places/PinPicker';
import { endIn, usePlanning } from './places/usePlanning';

export function Pin({ route }) {
  const end = endIn(route);
  const { plan, pinDraft, ...planned } = usePlanning();
  return (
    <PinPicker
      end={end}
      near={planned[end] ?? planned.pickup ?? planned.position ?? planned.drop}
      draft={pinDraft}
      current={planned[end]}
      onPick={(place) => plan({ [end]: place })}
    />
  );
}
