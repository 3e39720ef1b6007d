import {Pressable, StyleSheet, View} from 'react-native';
import {useCamera} from '../../context/CameraContext';
import {useLivePart} from '../../context/useLiveValue';
import Icon from '../common/Icon';
import {TARGET, colors, layout, pressable} from '../common/theme';

const TURN_MS = 300;

const Compass = () => {
  const {viewpoint, map} = useCamera();
  const heading = useLivePart(viewpoint, view => Math.round(view.heading));
  return (
    <Pressable
      role="button"
      aria-label="Face north"
      onPress={() =>
        map.get()?.moveTo({...viewpoint.get(), heading: 0, pitch: 0}, TURN_MS)
      }
      style={pressable([layout.centred, layout.raised, styles.dial])}>
      <View style={{transform: [{rotate: `${-heading}deg`}]}}>
        <Icon name="needle" size={30} />
      </View>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  dial: {borderRadius: TARGET, backgroundColor: colors.white},
});

export default Compass;
