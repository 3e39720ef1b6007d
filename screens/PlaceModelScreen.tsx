import {useState} from 'react';
import {useAddFlow, useAddQuestion} from '../components/addData/useAddFlow';
import AppButton from '../components/common/AppButton';
import AppText from '../components/common/AppText';
import Card from '../components/common/Card';
import Page from '../components/common/Page';
import TextField from '../components/common/TextField';
import {useCamera} from '../context/CameraContext';
import {placeModel} from '../redux/actions/addFiles';
import {formatLatLon} from '../services/coordinates/format';
import {positionIn} from '../services/coordinates/parse';

const PlaceModelScreen = () => {
  const follow = useAddFlow();
  const {draft} = useAddQuestion<'placeModel'>();
  const [text, setText] = useState(formatLatLon(useCamera().centre().position));
  const position = positionIn(text);
  return (
    <Page>
      <Card>
        <AppText>
          {draft.name} goes at the centre of the map, unless you type another
          position.
        </AppText>
        <TextField
          label="Position, latitude first"
          value={text}
          onChangeText={setText}
          error={
            position ? undefined : 'Type a position such as 48.1372, 11.5756.'
          }
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
        />
        <AppButton
          label="Add model"
          isDisabled={!position}
          onPress={() => position && follow(placeModel(draft, position))}
        />
      </Card>
    </Page>
  );
};

export default PlaceModelScreen;
