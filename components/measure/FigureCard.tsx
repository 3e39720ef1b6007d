import {editDraft} from '../../redux/actions/draft';
import {copy} from '../../redux/actions/notices';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {
  selectDraft,
  selectIsRecording,
  selectIsWalking,
  selectOutline,
  selectUnits,
} from '../../redux/selectors/draft';
import {switchType} from '../../services/measure/edits';
import {resultText, whatIsMissing} from '../../services/measure/summary';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import Segmented from '../common/Segmented';
import {layout} from '../common/theme';
import ToolCard from '../globe/ToolCard';
import AimFigures from './AimFigures';
import CardFigures from './CardFigures';
import RemoveLoopsButton from './RemoveLoopsButton';
import WalkStatus from './WalkStatus';

const SHAPE_TYPES = [
  {value: 'line', label: 'Line'},
  {value: 'area', label: 'Area'},
] as const;

const FigureCard = () => {
  const dispatch = useAppDispatch();
  const outline = useAppSelector(selectOutline);
  const {openRing} = useAppSelector(selectDraft);
  const units = useAppSelector(selectUnits);
  const isWalking = useAppSelector(selectIsWalking);
  const isRecording = useAppSelector(selectIsRecording);
  return (
    <ToolCard
      name="Measure"
      heading={
        openRing > 0 ? (
          <AppText
            role="heading"
            weight="bold"
            tone="navy"
            isCompact
            style={layout.fill}>
            Cut-out {openRing}
          </AppText>
        ) : (
          <Segmented
            label="What to measure"
            options={SHAPE_TYPES}
            value={outline.type}
            onChange={chosen => dispatch(editDraft(switchType(chosen)))}
            style={layout.fill}
          />
        )
      }
      action={
        <IconButton
          icon="copy"
          label="Copy result"
          isDisabled={isWalking || whatIsMissing(outline) !== null}
          onPress={() => dispatch(copy(resultText(outline, units)))}
        />
      }>
      <CardFigures />
      {isRecording ? <WalkStatus /> : <AimFigures />}
      {outline.selfIntersects && !isWalking && <RemoveLoopsButton />}
    </ToolCard>
  );
};

export default FigureCard;
