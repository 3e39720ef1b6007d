import type {addPickedFile} from '../../redux/actions/addFiles';
import AppButton from '../common/AppButton';
import AppText from '../common/AppText';
import Card from '../common/Card';
import {useAddFlow} from './useAddFlow';

interface Props {
  title: string;
  hint: string;
  action: string;
  pick: typeof addPickedFile;
}

const PickCard = ({title, hint, action, pick}: Props) => {
  const follow = useAddFlow();
  return (
    <Card>
      <AppText weight="bold" tone="navy">
        {title}
      </AppText>
      <AppText>{hint}</AppText>
      <AppButton icon="file" label={action} onPress={() => follow(pick())} />
    </Card>
  );
};

export default PickCard;
