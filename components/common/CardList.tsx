import type {ReactElement, ReactNode} from 'react';
import {FlatList} from 'react-native';
import Card from './Card';
import {layout} from './theme';
import {usePagePadding} from './usePagePadding';

interface Props<Item> {
  items: Item[];
  keyOf(item: Item): string;
  renderCard(item: Item): ReactNode;
  header?: ReactElement;
  empty?: ReactElement;
}

/** A page of cards, of which there may be thousands. */
const CardList = <Item,>({
  items,
  keyOf,
  renderCard,
  header,
  empty,
}: Props<Item>) => (
  <FlatList
    data={items}
    keyExtractor={keyOf}
    renderItem={({item}) => <Card isTight>{renderCard(item)}</Card>}
    ListHeaderComponent={header}
    ListEmptyComponent={empty}
    initialNumToRender={16}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[usePagePadding(), layout.stack]}
  />
);

export default CardList;
