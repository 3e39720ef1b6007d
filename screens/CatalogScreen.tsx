import type {StaticScreenProps} from '@react-navigation/native';
import CatalogTree from '../components/catalog/CatalogTree';
import {useAppSelector} from '../redux/hooks/storeHooks';

type Props = StaticScreenProps<{catalogId: string}>;

const CatalogScreen = ({route}: Props) => (
  <CatalogTree
    catalog={useAppSelector(
      state => state.catalogs.entities[route.params.catalogId],
    )}
  />
);

export default CatalogScreen;
