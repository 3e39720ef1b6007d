import type {Ref} from 'react';
import {Image, Platform, StyleSheet, View} from 'react-native';
import MapboxLogo from '../../assets/thumbnails/mapbox-logo.svg';
import type {Size} from '../../models/geo';
import type {MapPicture} from '../../models/mapHandle';
import {useAppSelector} from '../../redux/hooks/storeHooks';
import {selectBasemap} from '../../redux/selectors/layers';
import AppText from '../common/AppText';
import {colors, layout} from '../common/theme';
import ScaleBar from '../globe/ScaleBar';

export interface PageContent {
  picture: MapPicture;
  /** In points. */
  page: Size;
  title: string;
}

interface Props extends PageContent {
  ref?: Ref<View>;
}

export const TITLE_BAND = 72;
const FOOT_BAND = 64;
const MARGIN = 24;

const ExportPage = ({
  picture: {images, size, scale, credits},
  page,
  title,
  ref,
}: Props) => {
  // Mapbox asks for its logo on its tiles, and on all that its phone map draws.
  const hasLogo =
    useAppSelector(selectBasemap).isMapbox || Platform.OS !== 'web';
  const frame = {
    width: page.width - 2 * MARGIN,
    height: page.height - TITLE_BAND - FOOT_BAND,
  };
  const enlargement = Math.max(
    frame.width / size.width,
    frame.height / size.height,
  );
  const map = {
    width: size.width * enlargement,
    height: size.height * enlargement,
  };
  const corner = {
    left: (frame.width - map.width) / 2,
    top: (frame.height - map.height) / 2,
  };
  return (
    <View ref={ref} collapsable={false} style={[page, styles.page]}>
      <View style={[layout.centred, styles.titleBand]}>
        <AppText
          size="title"
          weight="bold"
          tone="navy"
          numberOfLines={2}
          allowFontScaling={false}
          style={styles.title}>
          {title}
        </AppText>
      </View>
      <View style={[frame, styles.frame]}>
        {images.map(({uri, from}, index) => (
          <View
            key={index}
            style={[
              map,
              styles.pane,
              {top: corner.top, left: corner.left + from * map.width},
            ]}>
            <Image
              source={{uri}}
              fadeDuration={0}
              style={[map, {marginLeft: -from * map.width}]}
            />
          </View>
        ))}
        {hasLogo && (
          <View style={styles.logo}>
            <MapboxLogo />
          </View>
        )}
      </View>
      <View style={[layout.row, styles.footBand]}>
        <ScaleBar scale={scale / enlargement} maxWidth={frame.width / 3} />
        <AppText
          size="caption"
          numberOfLines={5}
          allowFontScaling={false}
          style={styles.credits}>
          {credits}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  page: {paddingHorizontal: MARGIN, backgroundColor: colors.white},
  titleBand: {height: TITLE_BAND},
  title: {textAlign: 'center'},
  frame: {overflow: 'hidden', backgroundColor: colors.navy},
  pane: {position: 'absolute', overflow: 'hidden'},
  footBand: {height: FOOT_BAND, gap: 24},
  logo: {position: 'absolute', bottom: 8, left: 8},
  credits: {flex: 1, fontSize: 9, lineHeight: 12, textAlign: 'right'},
});

export default ExportPage;
