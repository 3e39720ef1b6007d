import {useState} from 'react';
import AppButton from '../components/common/AppButton';
import Card from '../components/common/Card';
import Page from '../components/common/Page';
import TextField from '../components/common/TextField';
import {useUnsavedForm} from '../components/common/useUnsavedForm';
import {layerScreen} from '../components/layers/layerScreen';
import type {Layer} from '../models/layer';
import {renameLayer} from '../redux/actions/renameLayer';
import {useAppDispatch} from '../redux/hooks/storeHooks';

const LONGEST_NAME = 80;

const RenameLayer = ({layer}: {layer: Layer}) => {
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState(layer.name);
  const name = typed.trim();
  const finish = useUnsavedForm(name !== layer.name.trim());
  const save = () => name && dispatch(renameLayer(layer, name)).then(finish);
  return (
    <Page>
      <Card>
        <TextField
          label="Name"
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={save}
          maxLength={Math.max(LONGEST_NAME, layer.name.length)}
          error={name ? undefined : 'Give the layer a name.'}
          autoFocus
          selectTextOnFocus
        />
        <AppButton label="Rename" isDisabled={!name} onPress={save} />
      </Card>
    </Page>
  );
};

export default layerScreen(RenameLayer);
