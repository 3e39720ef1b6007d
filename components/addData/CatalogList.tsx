import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {Route} from '../../models/routes';
import {removeCatalog} from '../../redux/actions/catalogs';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {selectCatalogs} from '../../redux/selectors/collections';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import ListRow from '../common/ListRow';
import {layout} from '../common/theme';

const CatalogList = () => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return useAppSelector(selectCatalogs).map(catalog => (
    <Card key={catalog.id} isTight style={layout.bar}>
      <View style={layout.fill}>
        <ListRow
          icon="catalog"
          label={catalog.name}
          onPress={() =>
            navigation.navigate(Route.Catalog, {catalogId: catalog.id})
          }
        />
      </View>
      <IconButton
        icon="remove"
        label={`Remove ${catalog.name}`}
        onPress={() => dispatch(removeCatalog(catalog))}
      />
    </Card>
  ));
};

export default CatalogList;
