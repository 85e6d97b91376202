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
import { useRecentPlacesQuery } from '../../../store/booking/places';
import { space } from '../../../theme';
import { PlaceRows } from './PlaceRows';
import { usePlaceSearch } from './usePlaceSearch';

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

function Matches({ text, search, near, onPick, onPin }) {
  const { places, searching, error, retry } = search;
  const nothingFound = !searching && places.length === 0;
  return (
    <>
      {error && (
        <Notice tone="warning" title={error.message} action={{ title: 'Retry', onPress: retry }}>
          Search is not answering. You can still set the place on the map.
        </Notice>
      )}
      {nothingFound && !error && (
        <Notice tone="neutral" title="No place found">
          Check the spelling, or set the place on the map.
        </Notice>
      )}
      <PlaceRows places={places} near={near} icon="location-outline" onPick={onPick} />
      <ListRow
        icon="map-outline"
        title={nothingFound ? `Set “${text}” on the map` : 'Set on the map'}
        onPress={() => onPin(nothingFound ? text : undefined)}
      />
    </>
  );
}

/**
 * Type-ahead for one `end` of a trip. `above` and `below` go round the field, `shortcuts` first in
 * the list. `onPin` gets the typed text when that found nothing, to label the pin with.
 */
export function PlaceSearch({ end, title, near: origin, above, below, shortcuts, ...handlers }) {
  const { onPick, onPin, onClose } = handlers;
  const [typed, setTyped] = useState('');
  const text = typed.trim();
  const near = useSteadyPoint(origin);
  const search = usePlaceSearch(text, near);
  const { bottom } = useEdges();

  function pickFirst() {
    if (!search.searching && search.places.length > 0) onPick(search.places[0]);
  }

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
            <ListRow icon="map-outline" title="Set on the map" onPress={() => onPin()} />
            <RecentPlaces near={near} onPick={onPick} />
          </>
        )}
      </ScrollView>
    </Screen>
  );
}
