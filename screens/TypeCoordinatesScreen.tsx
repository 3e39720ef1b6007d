import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import AppButton from '../components/common/AppButton';
import AppText from '../components/common/AppText';
import Card from '../components/common/Card';
import FactRow from '../components/common/FactRow';
import Page from '../components/common/Page';
import TextField from '../components/common/TextField';
import {useCamera} from '../context/CameraContext';
import {addTypedVertices} from '../redux/actions/draft';
import {useAppDispatch, useAppSelector} from '../redux/hooks/storeHooks';
import {coordinatesTyped} from '../redux/slices/draftSlice';
import {messageOf} from '../utils/errors';

const TypeCoordinatesScreen = () => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const camera = useCamera();
  const text = useAppSelector(state => state.draft.typedText);
  const [error, setError] = useState<string>();
  const add = () => {
    try {
      dispatch(addTypedVertices(camera.centre().position));
      navigation.goBack();
    } catch (problem) {
      setError(messageOf(problem));
    }
  };
  return (
    <Page>
      <Card>
        <TextField
          label="A position, or a bearing and distance, per line"
          value={text}
          onChangeText={typed => dispatch(coordinatesTyped(typed))}
          error={error}
          keyboardType="numbers-and-punctuation"
          autoCapitalize="characters"
          autoCorrect={false}
          autoFocus
          multiline
        />
        <AppButton icon="add" label="Add points" onPress={add} />
      </Card>
      <Card>
        <FactRow label="Latitude, longitude" value="48.1372, 11.5756" />
        <FactRow label="DMS" value={'48°08\'14"N 11°34\'32"E'} />
        <FactRow label="UTM" value="32N 691611 5334758" />
        <FactRow label="Deed" value="N 45°30' E 660 ft" />
        <FactRow label="Azimuth" value="135.5° 201.17 m" />
        <AppText size="small" tone="muted">
          Bearings start from the last point, or else from the crosshair.
        </AppText>
      </Card>
    </Page>
  );
};

export default TypeCoordinatesScreen;
