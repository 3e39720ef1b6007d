import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import AppButton from '../components/common/AppButton';
import Card from '../components/common/Card';
import Page from '../components/common/Page';
import TextField from '../components/common/TextField';
import ColorPicker from '../components/measure/ColorPicker';
import FigureRows from '../components/measure/FigureRows';
import {saveDraft} from '../redux/actions/savedMeasurements';
import {useAppDispatch, useAppSelector} from '../redux/hooks/storeHooks';
import {selectSaveSuggestion} from '../redux/selectors/draft';

const LONGEST_NAME = 80;

const SaveMeasurementScreen = () => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  // Saving empties the draft while this screen is still sliding away.
  const [{outline, edited, ...suggested}] = useState(
    useAppSelector(selectSaveSuggestion),
  );
  const [name, setName] = useState(suggested.name);
  const [color, setColor] = useState(suggested.color);
  const [isSaving, setIsSaving] = useState(false);
  const isDisabled = isSaving || name.trim() === '';

  const save = async (layerId: string | null) => {
    setIsSaving(true);
    if (await dispatch(saveDraft({name: name.trim(), color, layerId}))) {
      navigation.goBack();
    } else {
      setIsSaving(false);
    }
  };

  return (
    <Page>
      <Card>
        <FigureRows figures={outline} />
        <TextField
          label="Name"
          value={name}
          onChangeText={setName}
          maxLength={LONGEST_NAME}
          error={name.trim() ? undefined : 'Give the layer a name.'}
          selectTextOnFocus
        />
        <ColorPicker value={color} onChange={setColor} />
        {edited && (
          <AppButton
            label={`Save over ${edited.name}`}
            isDisabled={isDisabled}
            onPress={() => save(edited.id)}
          />
        )}
        <AppButton
          label={edited ? 'Save as a copy' : 'Save layer'}
          look={edited ? 'quiet' : 'main'}
          isDisabled={isDisabled}
          onPress={() => save(null)}
        />
      </Card>
    </Page>
  );
};

export default SaveMeasurementScreen;
