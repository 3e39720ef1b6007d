import {Image, Pressable, StyleSheet, View} from 'react-native';
import {THUMBNAILS} from '../../assets/thumbnails';
import {sampleTileUrl, type Basemap} from '../../services/scene/basemaps';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import {colors, layout, pressable} from '../common/theme';

interface Props {
  basemap: Basemap;
  isChosen: boolean;
  onPress(): void;
}

const BasemapTile = ({basemap, isChosen, onPress}: Props) => (
  <Pressable
    role="radio"
    aria-label={basemap.name}
    aria-checked={isChosen}
    onPress={onPress}
    style={pressable([layout.raised, styles.tile, isChosen && styles.chosen])}>
    <Image
      source={THUMBNAILS[basemap.id] ?? {uri: sampleTileUrl(basemap)}}
      style={styles.thumbnail}
    />
    <View style={styles.caption}>
      <View style={layout.row}>
        <AppText
          size="small"
          weight="bold"
          tone="navy"
          numberOfLines={2}
          style={layout.fill}>
          {basemap.name}
        </AppText>
        {isChosen && <Icon name="check" tone="teal" size={16} />}
      </View>
      <AppText size="caption" tone="muted" numberOfLines={2}>
        {basemap.credits[0].label}
      </AppText>
      <AppText size="caption" tone="tealText">
        {basemap.isBundled ? 'Works offline' : 'Online'}
      </AppText>
    </View>
  </Pressable>
);

const styles = StyleSheet.create({
  tile: {
    width: '48%',
    overflow: 'hidden',
    borderRadius: 12,
    borderWidth: 3,
    borderColor: colors.white,
    backgroundColor: colors.white,
  },
  chosen: {borderColor: colors.teal},
  thumbnail: {width: '100%', height: 124, backgroundColor: colors.rule},
  caption: {gap: 2, padding: 8},
});

export default BasemapTile;
