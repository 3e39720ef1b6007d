import {FlatList, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import type {Field} from '../../models/layer';
import type {Attributes} from '../../models/layerDraft';
import type {TableSort} from '../../services/storage/attributeQueries';
import {cellText} from '../../utils/cellText';
import {clamp} from '../../utils/numbers';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import {colors, layout, pressable} from '../common/theme';

interface Props {
  fields: Field[];
  rows: Attributes[];
  sort: TableSort | null;
  /** A new value scrolls back to the first row. */
  pageKey: string;
  onSort(sort: TableSort): void;
}

const CHARACTER_WIDTH = 8.5;
const CELL_PADDING = 12;

const AttributeGrid = ({fields, rows, sort, pageKey, onSort}: Props) => {
  const widths = fields.map(({name}) => {
    const longest = Math.max(
      name.length + 3,
      ...rows.map(row => cellText(row[name]).length),
    );
    return {width: clamp(longest, 4, 26) * CHARACTER_WIDTH + 2 * CELL_PADDING};
  });

  const headingOf = (field: Field, column: number) => {
    const order = sort?.field.name === field.name ? sort : null;
    return (
      <Pressable
        key={field.name}
        role="button"
        aria-label={`Sort by ${field.name}`}
        onPress={() =>
          onSort({field, isDescending: order?.isDescending === false})
        }
        style={pressable([
          layout.bar,
          styles.cell,
          widths[column],
          field.type === 'number' && styles.numberHeading,
        ])}>
        <AppText
          size="small"
          weight="bold"
          tone="tealText"
          numberOfLines={1}
          style={layout.shrink}>
          {field.name}
        </AppText>
        {order && (
          <Icon
            name={order.isDescending ? 'down' : 'up'}
            tone="tealText"
            size={16}
          />
        )}
      </Pressable>
    );
  };

  return (
    <ScrollView
      horizontal
      style={styles.sheet}
      contentContainerStyle={styles.wide}>
      <View style={styles.wide}>
        <View style={[layout.bar, styles.headings]}>
          {fields.map(headingOf)}
        </View>
        <FlatList
          key={pageKey}
          data={rows}
          initialNumToRender={20}
          windowSize={3}
          style={layout.fill}
          renderItem={({item}) => (
            <View testID="table-row" style={[layout.bar, layout.ruled]}>
              {fields.map(({name, type}, column) => (
                <AppText
                  key={name}
                  size="small"
                  numberOfLines={2}
                  selectable
                  style={[
                    styles.cell,
                    widths[column],
                    type === 'number' && styles.number,
                  ]}>
                  {cellText(item[name])}
                </AppText>
              ))}
            </View>
          )}
        />
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  sheet: {flex: 1, backgroundColor: colors.white},
  wide: {flexGrow: 1},
  headings: {backgroundColor: colors.tealTint},
  cell: {paddingHorizontal: CELL_PADDING, marginVertical: 8},
  numberHeading: {flexDirection: 'row-reverse'},
  number: {textAlign: 'right'},
});

export default AttributeGrid;
