import {Pressable} from 'react-native';
import {useCamera} from '../../context/CameraContext';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {selectOutline} from '../../redux/selectors/draft';
import {flightRequested} from '../../redux/slices/mapSlice';
import {zoomToSee} from '../../services/measure/flaws';
import type {Flaw} from '../../services/measure/outline';
import {FLAW_TEXTS} from '../../services/measure/summary';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import {layout, pressable} from '../common/theme';

interface Props {
  flaw: Flaw;
}

/** Says why there is no area. A tap shows the place. */
const FlawWarning = ({flaw}: Props) => {
  const dispatch = useAppDispatch();
  const {viewpoint} = useCamera();
  const outline = useAppSelector(selectOutline);
  const show = () =>
    dispatch(
      flightRequested({
        position: flaw.position,
        minZoom: zoomToSee(outline, flaw, viewpoint.get().zoom),
      }),
    );
  return (
    <Pressable
      role="button"
      onPress={show}
      style={pressable([layout.row, layout.fill])}>
      <Icon name="warning" tone="danger" />
      <AppText
        role="alert"
        size="small"
        weight="medium"
        tone="danger"
        isCompact
        style={layout.fill}>
        No area: {FLAW_TEXTS[flaw.kind]}
      </AppText>
    </Pressable>
  );
};

export default FlawWarning;
