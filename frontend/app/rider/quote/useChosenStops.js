import { useMemo, useState } from 'react';

/** Where the rider has asked the car to stop. A choice lasts only as long as its place does. */
export function useChosenStops(pickup, drop) {
  const [choices, setChoices] = useState({});
  const places = { pickup, drop };
  const chosenAt = (end) => (choices[end]?.place === places[end] ? choices[end]?.stop : undefined);
  const [meetingPoint, dropPoint] = [chosenAt('pickup'), chosenAt('drop')];
  return {
    stops: useMemo(() => ({ meetingPoint, dropPoint }), [meetingPoint, dropPoint]),
    isChosen: (end) => Boolean(chosenAt(end)),
    choose: (end, stop) => setChoices({ ...choices, [end]: { place: places[end], stop } }),
  };
}
