import {Fragment} from 'react';
import {Linking, Platform, StyleSheet, Text, View} from 'react-native';
import MapboxLogo from '../../assets/thumbnails/mapbox-logo.svg';
import {useAppSelector} from '../../redux/hooks/storeHooks';
import {selectBasemap} from '../../redux/selectors/layers';
import {selectCredits} from '../../redux/selectors/scene';
import AppText from '../common/AppText';
import {colors, layout} from '../common/theme';

/** Whose data the map shows. On a phone the map draws Mapbox's logo itself. */
const Credits = () => {
  const credits = useAppSelector(selectCredits);
  const {isMapbox} = useAppSelector(selectBasemap);
  return (
    <View style={[layout.row, layout.passThrough, styles.row]}>
      {isMapbox && Platform.OS === 'web' && (
        <View role="img" aria-label="Mapbox">
          <MapboxLogo />
        </View>
      )}
      <View style={[!isMapbox && layout.untouchable, styles.chip]}>
        <AppText size="caption" numberOfLines={3} isCompact>
          {credits.map(({label, url}, index) => (
            <Fragment key={label}>
              {index > 0 && ' · '}
              {url ? (
                <Text
                  role="link"
                  onPress={() => Linking.openURL(url)}
                  style={styles.link}>
                  {label}
                </Text>
              ) : (
                label
              )}
            </Fragment>
          ))}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {alignItems: 'flex-end'},
  chip: {
    flexShrink: 1,
    marginLeft: 'auto',
    paddingHorizontal: 8,
    borderRadius: 8,
    backgroundColor: colors.frost,
  },
  link: {color: colors.tealText},
});

export default Credits;
