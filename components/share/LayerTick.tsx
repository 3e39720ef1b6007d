import {Pressable, StyleSheet, View} from 'react-native';
import type {LayerOffer} from '../../services/share/layerOffer';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import {layout, pressable} from '../common/theme';

interface Props {
  offer: LayerOffer;
  isTicked: boolean;
  onPress(): void;
}

/** A layer beside its addresses, which are never cut short. */
const LayerTick = ({offer, isTicked, onPress}: Props) => (
  <Pressable
    role="checkbox"
    aria-checked={isTicked}
    onPress={onPress}
    style={pressable([layout.ruled, styles.row])}>
    <Icon name={isTicked ? 'checked' : 'unchecked'} tone="teal" />
    <View style={[layout.fill, styles.lines]}>
      <AppText weight="medium" tone="navy">
        {offer.layer.name}
      </AppText>
      {offer.addresses.map(address => (
        <AppText key={address} size="small">
          {address}
        </AppText>
      ))}
      {!offer.startsTicked && (
        <AppText size="small" tone={isTicked ? 'danger' : 'muted'}>
          {offer.hadLogin &&
            'Its user name and password stay here, so it may not load for others. '}
          Tick it only if all of this address may be public.
        </AppText>
      )}
    </View>
  </Pressable>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 12, paddingTop: 12},
  lines: {gap: 4, paddingTop: 2},
});

export default LayerTick;
