import { useState } from 'react';
import { ScrollView } from 'react-native';
import { MAX_SEARCH_LENGTH } from '../../../../common/fields.js';
import {
  Field,
  IconButton,
  ListRow,
  Notice,
  PlaceDot,
  Screen,
  Spinner,
  Text,
  useEdges,
} from '../../../components/kit';
import { useSteadyPoint } from '../../../hooks/useSteadyPoint';
import { isRefusal } from '../../../services/server/api';
import { useRecentPlacesQuery } from '../../../store/booking/places';
import { space } from '../../../theme';
import { pinFor, placeFor } from './chosenPlace';
import { PlaceRows } from './PlaceRows';
import { useFirstResult, usePlaceSearch } from './usePlaceSearch';

const FIELDS = {
  pickup: { label: 'Search for a pickup', placeholder: 'Pick up where?' },
  drop: { label: 'Search for a destination', placeholder: 'Where to?' },
};

function RecentPlaces({ near, onPick }) {
  const { data: places } = useRecentPlacesQuery();
  if (!places?.length) return null;
  return (
    <>
      <Text variant="section" style={{ marginTop: space.sm }}>
        Recent
      </Text>
      <PlaceRows places={places} near={near} icon="time-outline" onPick={onPick} />
    </>
  );
}

function SearchTrouble({ error, onRetry }) {
  if (isRefusal(error)) {
    return (
      <Notice tone="neutral" title="That cannot be searched for">
        {error.message}
      </Notice>
    );
  }
  return (
    <Notice tone="warning" title={error.message} action={{ title: 'Retry', onPress: onRetry }}>
      Search is not answering. You can still set the place on the map.
    </Notice>
  );
}

function Matches({ text, search, near, onPick, onPin }) {
  const { places, searching, error, retry } = search;
  const nothingFound = !searching && places.length === 0;
  const pin = pinFor(text, places);
  return (
    <>
      {error && <SearchTrouble error={error} onRetry={retry} />}
      {nothingFound && !error && (
        <Notice tone="neutral" title="No place found">
          Check the spelling, or set the place on the map.
        </Notice>
      )}
      <PlaceRows places={places} near={near} icon="location-outline" onPick={onPick} />
      <ListRow
        icon="map-outline"
        title={nothingFound && pin.label ? `Set “${text}” on the map` : 'Set on the map'}
        onPress={() => onPin(pin)}
      />
    </>
  );
}

/**
 * Type-ahead for one `end` of a trip. `above` and `below` go round the field, `shortcuts` first in
 * the list. `onPin` gets a draft for `PinPicker`, also for a house whose position is an estimate.
 */
export function PlaceSearch({ end, title, near: origin, above, below, shortcuts, ...handlers }) {
  const { onPin, onClose } = handlers;
  const [typed, setTyped] = useState('');
  const text = typed.trim();
  const near = useSteadyPoint(origin);
  const search = usePlaceSearch(text, near);
  const { bottom } = useEdges();

  function onPick(found) {
    const { lat, lng, ...words } = placeFor(end, found);
    if (found.approximate) onPin({ ...words, at: { lat, lng }, approximate: true });
    else handlers.onPick({ ...words, lat, lng });
  }

  const pickFirst = useFirstResult(text, search, onPick);

  const clear = (
    <IconButton
      icon="close"
      label="Clear"
      onPress={() => setTyped('')}
      style={{ marginRight: -space.md }}
    />
  );

  return (
    <Screen plain scroll={false} title={title} back={onClose ?? true} style={{ gap: space.sm }}>
      {above}
      <Field
        {...FIELDS[end]}
        hideLabel
        value={typed}
        left={<PlaceDot end={end} />}
        right={search.searching ? <Spinner label="Searching" size={18} /> : typed !== '' && clear}
        maxLength={MAX_SEARCH_LENGTH}
        autoFocus
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="search"
        submitBehavior="submit"
        onChangeText={setTyped}
        onSubmitEditing={pickFirst}
      />
      {below}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          gap: space.sm,
          paddingTop: space.xs,
          paddingBottom: bottom + space.lg,
        }}
      >
        {text ? (
          <Matches text={text} search={search} near={near} onPick={onPick} onPin={onPin} />
        ) : (
          <>
            {shortcuts}
            <ListRow icon="map-outline" title="Set on the map" onPress={() => onPin({})} />
            <RecentPlaces near={near} onPick={onPick} />
          </>
        )}
      </ScrollView>
    </Screen>
  );
}
