import {useNavigation} from '@react-navigation/native';
import {Pressable, StyleSheet, View, useWindowDimensions} from 'react-native';
import {Route} from '../../models/routes';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {selectNeedsAtlasHint} from '../../redux/selectors/basemap';
import {settingsChanged} from '../../redux/slices/settingsSlice';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import {colors, layout, pressable} from '../common/theme';

/** On a phone held sideways it would cover what is left of the map. */
const LEAST_HEIGHT = 480;

const AtlasHint = () => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const hasRoom = useWindowDimensions().height >= LEAST_HEIGHT;
  return useAppSelector(selectNeedsAtlasHint) && hasRoom ? (
    <View style={[layout.bar, layout.raised, styles.card]}>
      <Pressable
        role="button"
        onPress={() => navigation.navigate(Route.Basemaps)}
        style={pressable([layout.row, layout.fill, styles.words])}>
        <Icon name="basemaps" tone="teal" />
        <AppText size="small" isCompact style={layout.fill}>
          Streets and imagery need a tile address, a tile file or a Mapbox
          token.{' '}
          <AppText size="small" weight="medium" tone="tealText" isCompact>
            Set&nbsp;up
          </AppText>
        </AppText>
      </Pressable>
      <IconButton
        icon="close"
        label="Dismiss the hint"
        onPress={() => dispatch(settingsChanged({isAtlasHintDismissed: true}))}
      />
    </View>
  ) : null;
};

const styles = StyleSheet.create({
  card: {marginBottom: 8, borderRadius: 12, backgroundColor: colors.white},
  words: {paddingLeft: 14, paddingVertical: 8},
});

export default AtlasHint;
