import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import DraggableFlatList from 'react-native-draggable-flatlist';
import AppButton from '../components/common/AppButton';
import EmptyState from '../components/common/EmptyState';
import Page from '../components/common/Page';
import {layout} from '../components/common/theme';
import {usePagePadding} from '../components/common/usePagePadding';
import LayerCard from '../components/layers/LayerCard';
import TotalsCard from '../components/plan/TotalsCard';
import {Route} from '../models/routes';
import {reorderLayers} from '../redux/actions/layers';
import {useAppDispatch, useAppSelector} from '../redux/hooks/storeHooks';
import {selectLayers} from '../redux/selectors/layers';
import {selectVisiblePlots} from '../redux/selectors/measurements';

const LayersScreen = () => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const padding = usePagePadding();
  const layers = useAppSelector(selectLayers);
  const plots = useAppSelector(selectVisiblePlots);
  const topFirst = useMemo(() => [...layers].reverse(), [layers]);
  const addData = (
    <AppButton
      icon="add"
      label="Add data"
      onPress={() => navigation.navigate(Route.AddData)}
    />
  );

  return layers.length === 0 ? (
    <Page>
      <EmptyState
        title="No layers yet"
        hint="Open a file, connect a map service or save a measurement, and it appears here.">
        {addData}
      </EmptyState>
    </Page>
  ) : (
    <DraggableFlatList
      data={topFirst}
      keyExtractor={({id}) => id}
      renderItem={({item, drag, isActive}) => (
        <LayerCard layer={item} onGrab={drag} isLifted={isActive} />
      )}
      onDragEnd={({data}) => dispatch(reorderLayers([...data].reverse()))}
      // Leaves scrolling and the sliders alone until a row is really dragged.
      activationDistance={12}
      ListHeaderComponent={
        plots.length > 1 ? <TotalsCard plots={plots} /> : null
      }
      ListFooterComponent={addData}
      containerStyle={layout.fill}
      contentContainerStyle={padding}
    />
  );
};

export default LayersScreen;
