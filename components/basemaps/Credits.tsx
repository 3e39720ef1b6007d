import {Fragment} from 'react';
import {Linking, Platform, StyleSheet, Text, View} from 'react-native';
import {useAppSelector} from '../../redux/hooks/storeHooks';
import {selectBasemap} from '../../redux/selectors/layers';
import {selectCredits} from '../../redux/selectors/scene';
import {MAPBOX_LOGO} from '../../services/page/mapboxLogo';
import AppText from '../common/AppText';
import {colors, layout} from '../common/theme';
import PageView from '../page/PageView';

/** Whose data the map shows. On a phone the map draws Mapbox's logo itself. */
const Credits = () => {
  const credits = useAppSelector(selectCredits);
  const {isMapbox} = useAppSelector(selectBasemap);
  return (
    <View style={[layout.row, layout.passThrough, styles.row]}>
      {isMapbox && Platform.OS === 'web' && (
        <View role="img" aria-label="Mapbox">
          <PageView page={MAPBOX_LOGO} />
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
