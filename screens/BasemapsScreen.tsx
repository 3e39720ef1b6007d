import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import AtlasSources from '../components/basemaps/AtlasSources';
import BasemapTile from '../components/basemaps/BasemapTile';
import MoreDetail from '../components/basemaps/MoreDetail';
import Page from '../components/common/Page';
import {chooseBasemap} from '../redux/actions/basemaps';
import {useAppDispatch, useAppSelector} from '../redux/hooks/storeHooks';
import {selectBasemap, selectBasemaps} from '../redux/selectors/layers';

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
              dispatch(chooseBasemap(basemap.id));
              navigation.goBack();
            }}
          />
        ))}
      </View>
      <MoreDetail />
      <AtlasSources />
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
