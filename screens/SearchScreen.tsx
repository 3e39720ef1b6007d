import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import AppText from '../components/common/AppText';
import Card from '../components/common/Card';
import EmptyState from '../components/common/EmptyState';
import ListRow from '../components/common/ListRow';
import LoadStatus from '../components/common/LoadStatus';
import Page from '../components/common/Page';
import TextField from '../components/common/TextField';
import {goToPlace, searchPlaces} from '../redux/actions/places';
import {useAppDispatch} from '../redux/hooks/storeHooks';
import {useLoaded} from '../redux/hooks/useLoaded';
import {formatLatLon} from '../services/coordinates/format';
import {positionFault} from '../services/coordinates/parse';

const LONGEST_QUERY = 200;
const TYPING_PAUSE_MS = 250;

const SearchScreen = () => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const fault = positionFault(text);
  const query = fault ? '' : text.trim();
  const found = useLoaded(
    useCallback((signal: AbortSignal) => searchPlaces(query, signal), [query]),
    TYPING_PAUSE_MS,
  );
  const places = (!found.isLoading && found.value) || [];
  return (
    <Page>
      <TextField
        label="Place or coordinates"
        placeholder="Paris, Texas or 48.137, 11.576"
        error={fault ?? undefined}
        value={text}
        onChangeText={setText}
        maxLength={LONGEST_QUERY}
        inputMode="search"
        autoCorrect={false}
        autoFocus
      />
      {places.length > 0 && (
        <Card isTight>
          {places.map((place, index) => (
            <ListRow
              key={index}
              icon="pin"
              label={place.name}
              detail={formatLatLon([place.lon, place.lat])}
              onPress={() => {
                navigation.goBack();
                dispatch(goToPlace(place));
              }}
            />
          ))}
        </Card>
      )}
      {query !== '' && <LoadStatus of={found} />}
      {query !== '' && !found.isLoading && found.value?.length === 0 && (
        <EmptyState
          title="Nothing found"
          hint="Try a town, a province, a country, a US zip code, or coordinates."
        />
      )}
      <AppText size="caption" tone="muted">
        Places: GeoNames (CC BY 4.0), Natural Earth, US Census Bureau
      </AppText>
    </Page>
  );
};

export default SearchScreen;
