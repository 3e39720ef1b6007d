import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';
import type {Catalog, CatalogEntry} from '../../models/catalog';
import {Route} from '../../models/routes';
import {toggled} from '../../utils/toggled';
import AppText from '../common/AppText';
import CardList from '../common/CardList';
import EmptyState from '../common/EmptyState';
import ListRow from '../common/ListRow';
import {indentation} from './indentation';
import ResourceRow from './ResourceRow';

interface Props {
  catalog: Catalog;
}

const unfolded = (
  entries: CatalogEntry[],
  open: string[],
  depth = 0,
): {entry: CatalogEntry; depth: number}[] =>
  entries.flatMap(entry => [
    {entry, depth},
    ...(entry.type === 'group' && open.includes(entry.id)
      ? unfolded(entry.children, open, depth + 1)
      : []),
  ]);

const CatalogTree = ({catalog}: Props) => {
  const navigation = useNavigation();
  const [open, setOpen] = useState<string[]>([]);

  const rowFor = (entry: CatalogEntry) => {
    const {id, name, unavailable} = entry;
    switch (entry.type) {
      case 'item':
        return (
          <ResourceRow
            title={name}
            details={[unavailable ?? entry.description]}
            resource={entry.resource}
          />
        );
      case 'group':
        return (
          <ListRow
            icon="folder"
            label={name}
            detail={unavailable}
            isDisabled={entry.children.length === 0}
            endIcon={open.includes(id) ? 'up' : 'down'}
            onPress={() => setOpen(toggled(open, id))}
          />
        );
      case 'portal':
        return (
          <ListRow
            icon="search"
            label={name}
            detail={unavailable ?? 'Search this open-data portal'}
            isDisabled={Boolean(unavailable)}
            endIcon="right"
            onPress={() =>
              navigation.navigate(Route.Portal, {name, portal: entry.portal})
            }
          />
        );
    }
  };

  return (
    <CardList
      items={unfolded(catalog.entries, open)}
      keyOf={({entry}) => entry.id}
      header={
        <AppText weight="bold" tone="navy">
          {catalog.name}
        </AppText>
      }
      empty={
        <EmptyState
          title="No entries"
          hint="This catalog lists nothing. Import another one."
        />
      }
      renderCard={({entry, depth}) => (
        <View style={{paddingLeft: indentation(depth)}}>{rowFor(entry)}</View>
      )}
    />
  );
};

export default CatalogTree;
