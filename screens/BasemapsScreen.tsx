import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import BasemapTile from '../components/basemaps/BasemapTile';
import AppText from '../components/common/AppText';
import Page from '../components/common/Page';
import {useAppDispatch, useAppSelector} from '../redux/hooks/storeHooks';
import {selectBasemap, selectBasemaps} from '../redux/selectors/layers';
import {viewChanged} from '../redux/slices/mapSlice';

const BasemapsScreen = () => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const chosen = useAppSelector(selectBasemap);
  return (
    <Page>
      <View role="radiogroup" style={styles.grid}>
        {useAppSelector(selectBasemaps).map(basemap => (
          <BasemapTile
            key={basemap.id}
            basemap={basemap}
            isChosen={basemap === chosen}
            onPress={() => {
              dispatch(viewChanged({basemapId: basemap.id}));
              navigation.goBack();
            }}
          />
        ))}
      </View>
      <AppText size="small" tone="muted">
        The offline basemaps show continents, not streets. For closer work add
        offline tiles, or an XYZ raster service, which then appears here too.
      </AppText>
    </Page>
  );
};

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 14,
  },
});

export default BasemapsScreen;
