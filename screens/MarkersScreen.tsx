import CardList from '../components/common/CardList';
import EmptyState from '../components/common/EmptyState';
import MarkerRow from '../components/markers/MarkerRow';
import {useAppSelector} from '../redux/hooks/storeHooks';
import {selectMarkers} from '../redux/selectors/collections';

const MarkersScreen = () => (
  <CardList
    items={useAppSelector(selectMarkers)}
    keyOf={({id}) => id}
    renderCard={marker => <MarkerRow marker={marker} />}
    empty={
      <EmptyState
        title="No markers yet"
        hint="Press and hold the map, then choose Drop marker."
      />
    }
  />
);

export default MarkersScreen;
