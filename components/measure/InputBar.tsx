import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {Route} from '../../models/routes';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {selectIsWalking} from '../../redux/selectors/draft';
import {fixAwaited} from '../../redux/slices/draftSlice';
import {walkPhaseChanged} from '../../redux/slices/walkSlice';
import IconButton from '../common/IconButton';
import {layout} from '../common/theme';
import {useSidePanel} from '../globe/useSidePanel';
import CutOutButton from './CutOutButton';
import UnitsButton from './UnitsButton';

interface Props {
  isExpanded: boolean;
  onToggleDetails(): void;
  onAdd(): void;
}

const InputBar = ({isExpanded, onToggleDetails, onAdd}: Props) => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isWalking = useAppSelector(selectIsWalking);
  const hasRoom = useSidePanel() === null;
  return (
    <View style={layout.bar}>
      <IconButton
        icon="pin"
        label="Add at my GPS position"
        caption="GPS"
        onPress={() => dispatch(fixAwaited(true))}
      />
      {isWalking ? (
        <IconButton
          icon="add"
          label="Add at the crosshair"
          caption="Add"
          onPress={onAdd}
        />
      ) : (
        <IconButton
          icon="walk"
          label="Walk"
          caption="Walk"
          onPress={() => dispatch(walkPhaseChanged('ready'))}
        />
      )}
      <IconButton
        icon="keyboard"
        label="Type coordinates"
        caption="Type"
        onPress={() => navigation.navigate(Route.TypeCoordinates)}
      />
      {hasRoom && <CutOutButton />}
      <UnitsButton />
      <IconButton
        icon={isExpanded ? 'down' : 'list'}
        label="Details"
        caption="Details"
        aria-expanded={isExpanded}
        onPress={onToggleDetails}
      />
    </View>
  );
};

export default InputBar;
