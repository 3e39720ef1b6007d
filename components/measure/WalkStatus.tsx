import {useSensors} from '../../context/SensorContext';
import {useLivePart} from '../../context/useLiveValue';
import {useAppSelector} from '../../redux/hooks/storeHooks';
import {selectWalkFigures} from '../../redux/selectors/draft';
import {gapsText} from '../../redux/selectors/draftRemarks';
import StatusLine from './StatusLine';

const STATUSES = {
  warmingUp: ['Waiting for GPS to settle', 'tealText'],
  moving: ['Recording', 'tealText'],
  standing: ['Recording, standing still', 'tealText'],
  weak: ['GPS is too weak to record here', 'danger'],
  lost: ['No GPS signal: nothing is recorded', 'danger'],
} as const;

const WalkStatus = () => {
  const {fix, isSilent} = useSensors();
  const hasFix = useLivePart(fix, Boolean);
  const status = useAppSelector(state => state.walk.recorder.status);
  const gaps = useAppSelector(state => selectWalkFigures(state).gaps);
  const isLost = status === 'warmingUp' ? isSilent : !hasFix;
  const [text, tone] = STATUSES[isLost ? 'lost' : status];
  return <StatusLine tone={tone} parts={[text, gapsText(gaps)]} />;
};

export default WalkStatus;
