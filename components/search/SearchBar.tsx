import {useNavigation} from '@react-navigation/native';
import {Pressable, StyleSheet, View} from 'react-native';
import {Route} from '../../models/routes';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {placePinned} from '../../redux/slices/markersSlice';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import {colors, layout, pressable} from '../common/theme';

/** Leads to Search, and names the result that is pinned. */
const SearchBar = () => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const found = useAppSelector(state => state.markers.found);
  const unpin = () => dispatch(placePinned(null));
  return (
    <View style={[layout.row, layout.raised, styles.bar]}>
      <Pressable
        role="button"
        aria-label="Search places or coordinates"
        onPress={() => {
          unpin();
          navigation.navigate(Route.Search);
        }}
        style={pressable([layout.row, layout.fill, styles.field])}>
        <Icon name="search" tone="teal" />
        <AppText
          tone={found ? 'navy' : 'muted'}
          numberOfLines={1}
          isCompact
          style={layout.fill}>
          {found?.name ?? 'Search places or coordinates'}
        </AppText>
      </Pressable>
      {found && (
        <IconButton icon="close" label="Remove the pin" onPress={unpin} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {gap: 0, borderRadius: 12, backgroundColor: colors.white},
  field: {minHeight: 48, paddingLeft: 14},
});

export default SearchBar;
