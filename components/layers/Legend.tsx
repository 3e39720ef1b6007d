import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {LegendItem} from '../../models/layer';
import AppButton from '../common/AppButton';
import AppText from '../common/AppText';
import Swatch from '../common/Swatch';
import {layout} from '../common/theme';
import LegendImage from './LegendImage';

interface Props {
  items: LegendItem[];
}

const SHOWN_AT_FIRST = 8;

const Legend = ({items}: Props) => {
  const [isWhole, setIsWhole] = useState(false);
  return (
    <>
      <View style={styles.items}>
        {items
          .slice(0, isWhole ? undefined : SHOWN_AT_FIRST)
          .map(({label, color, imageUrl}, index) => (
            <View
              key={index}
              style={[layout.row, styles.item, !color && styles.pictured]}>
              {color ? <Swatch color={color} /> : null}
              {imageUrl ? (
                <LegendImage uri={imageUrl} label={`Legend ${label}`} />
              ) : null}
              {label ? (
                <AppText size="caption" style={layout.shrink}>
                  {label}
                </AppText>
              ) : null}
            </View>
          ))}
      </View>
      {items.length > SHOWN_AT_FIRST && (
        <AppButton
          label={
            isWhole ? 'Shorten the legend' : `Whole legend (${items.length})`
          }
          look="quiet"
          onPress={() => setIsWhole(!isWhole)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  items: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, rowGap: 6},
  item: {maxWidth: '100%', gap: 6},
  pictured: {flexWrap: 'wrap'},
});

export default Legend;
