import isEqual from 'fast-deep-equal';
import {View} from 'react-native';
import {useAppSelector} from '../../redux/hooks/storeHooks';
import {selectMode} from '../../redux/selectors/mode';
import {selectItems3d} from '../../redux/selectors/scene';
import {layout} from '../common/theme';
import CesiumFrame from './CesiumFrame';

interface Props {
  side: 'left' | 'right';
}

const WHILE_MEASURING = 0.35;

/** The see-through page of 3D content over a map. It exists only while there is some. */
const Scene3d = ({side}: Props) => {
  const items = useAppSelector(state => selectItems3d(state, side), isEqual);
  const localOrigin = useAppSelector(state => state.device.localOrigin);
  const opacity = useAppSelector(selectMode).editsDraft ? WHILE_MEASURING : 1;
  return (
    items.length > 0 &&
    localOrigin !== '' && (
      <View aria-hidden style={[layout.cover, layout.untouchable, {opacity}]}>
        <CesiumFrame
          key={localOrigin}
          pane={`${side}3d`}
          items={items}
          localOrigin={localOrigin}
        />
      </View>
    )
  );
};

export default Scene3d;
