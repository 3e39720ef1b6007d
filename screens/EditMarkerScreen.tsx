import type {StaticScreenProps} from '@react-navigation/native';
import {useState} from 'react';
import AppButton from '../components/common/AppButton';
import AppText from '../components/common/AppText';
import Card from '../components/common/Card';
import Page from '../components/common/Page';
import TextField from '../components/common/TextField';
import {useUnsavedForm} from '../components/common/useUnsavedForm';
import {MARKER_NAME_LIMIT, MARKER_NOTE_LIMIT} from '../models/marker';
import {saveMarker} from '../redux/actions/markers';
import {useAppDispatch, useAppSelector} from '../redux/hooks/storeHooks';

type Props = StaticScreenProps<{markerId: string}>;

const EditMarkerScreen = ({route}: Props) => {
  const dispatch = useAppDispatch();
  const marker = useAppSelector(
    state => state.markers.entities[route.params.markerId],
  );
  const [name, setName] = useState(marker.name);
  const [note, setNote] = useState(marker.note);
  const finish = useUnsavedForm(name !== marker.name || note !== marker.note);

  return (
    <Page>
      <Card>
        <TextField
          label="Name"
          value={name}
          onChangeText={setName}
          maxLength={MARKER_NAME_LIMIT}
          error={name.trim() ? undefined : 'Give the marker a name.'}
        />
        <TextField
          label="Note"
          value={note}
          onChangeText={setNote}
          maxLength={MARKER_NOTE_LIMIT}
          multiline
        />
        <AppText size="caption" tone="muted">
          {note.length} of {MARKER_NOTE_LIMIT} characters
        </AppText>
        <AppButton
          label="Save marker"
          isDisabled={!name.trim()}
          onPress={() =>
            dispatch(saveMarker({...marker, name: name.trim(), note})).then(
              finish,
            )
          }
        />
      </Card>
    </Page>
  );
};

export default EditMarkerScreen;
