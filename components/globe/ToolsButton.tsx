import {useNavigation} from '@react-navigation/native';
import {Route} from '../../models/routes';
import {showMenu} from '../../redux/actions/notices';
import {startSwipe} from '../../redux/actions/swipe';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import IconButton from '../common/IconButton';
import {useMapPicture} from '../page/useMapPicture';

interface Props {
  caption?: string;
}

const ToolsButton = ({caption}: Props) => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const takePicture = useMapPicture();
  const menu = showMenu('Tools', [
    {
      label: 'Markers',
      icon: 'pin',
      run: () => navigation.navigate(Route.Markers),
    },
    {label: 'Swipe compare', icon: 'swipe', run: () => dispatch(startSwipe())},
    {
      label: 'Export',
      icon: 'export',
      run: async () =>
        (await takePicture()) && navigation.navigate(Route.Export),
    },
    {
      label: 'Share',
      icon: 'share',
      run: () => navigation.navigate(Route.Share),
    },
  ]);
  return (
    <IconButton
      icon="tools"
      label="Tools"
      caption={caption}
      onPress={() => dispatch(menu)}
    />
  );
};

export default ToolsButton;
