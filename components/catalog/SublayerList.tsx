import {useMemo, useRef} from 'react';
import {FlatList, useWindowDimensions} from 'react-native';
import type {SublayerRow} from '../../services/remote/sublayerRows';
import EmptyState from '../common/EmptyState';
import {layout} from '../common/theme';
import SublayerItem, {rowHeight} from './SublayerItem';

interface Props {
  rows: SublayerRow[];
  ticked: string[];
  /** The name of the sublayer that is in view at first. */
  opensAt?: string;
  onToggle(name: string): void;
}

const ROWS_ABOVE = 2;

const SublayerList = ({rows, ticked, opensAt, onToggle}: Props) => {
  const {fontScale} = useWindowDimensions();
  const places = useMemo(() => {
    let end = 0;
    return rows.map((row, index) => {
      const length = rowHeight(row, fontScale);
      end += length;
      return {index, length, offset: end - length};
    });
  }, [rows, fontScale]);
  const list = useRef<FlatList>(null);
  const hasOpened = useRef(false);
  const open = () => {
    const index = rows.findIndex(
      ({sublayer}) => sublayer && sublayer.name === opensAt,
    );
    if (!hasOpened.current && index > ROWS_ABOVE) {
      list.current?.scrollToIndex({index: index - ROWS_ABOVE, animated: false});
    }
    hasOpened.current = true;
  };
  return (
    <FlatList
      ref={list}
      data={rows}
      getItemLayout={(_rows, index) => places[index]}
      onContentSizeChange={open}
      renderItem={({item}) => (
        <SublayerItem
          row={item}
          fontScale={fontScale}
          isTicked={Boolean(
            item.sublayer && ticked.includes(item.sublayer.name),
          )}
          onToggle={onToggle}
        />
      )}
      ListEmptyComponent={
        <EmptyState title="No such layer" hint="Try fewer or other words." />
      }
      initialNumToRender={16}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={layout.column}
    />
  );
};

export default SublayerList;
