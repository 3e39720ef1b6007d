import {useEffect} from 'react';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';
import {useLiveValue} from '../../context/useLiveValue';
import {createLiveValue} from '../../utils/liveValue';
import {TARGET} from './theme';

export const DOUBLE_TAP_MS = 350;

const lastPress = createLiveValue<{left: number; top: number} | null>(null);

/** Acts once for a double tap, whose second tap would hit what the first uncovers. */
export const shielded =
  (onPress: () => void) =>
  (event?: GestureResponderEvent): void => {
    const {pageX, pageY} = event?.nativeEvent ?? {};
    if (pageX && pageY) {
      lastPress.set({left: pageX - TARGET / 2, top: pageY - TARGET / 2});
    }
    onPress();
  };

/** Covers the spot of the last press for as long as a double tap takes. */
const TapShield = () => {
  const spot = useLiveValue(lastPress);
  useEffect(() => {
    if (spot) {
      const timer = setTimeout(() => lastPress.set(null), DOUBLE_TAP_MS);
      return () => clearTimeout(timer);
    }
  }, [spot]);
  return (
    spot && <View aria-busy collapsable={false} style={[styles.shield, spot]} />
  );
};

const styles = StyleSheet.create({
  shield: {
    position: 'absolute',
    width: TARGET,
    height: TARGET,
    zIndex: 10001,
    // On Android, gesture-handler reaches through a view with no background.
    backgroundColor: '#00000001',
  },
});

export default TapShield;
