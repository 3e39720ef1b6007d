import {addPickedFile} from '../../redux/actions/addFiles';
import AppButton from '../common/AppButton';
import AppText from '../common/AppText';
import Card from '../common/Card';
import {useAddFlow} from './useAddFlow';

interface Props {
  title: string;
  hint: string;
  action: string;
  verb: 'open' | 'convert';
}

const PickCard = ({title, hint, action, verb}: Props) => {
  const follow = useAddFlow();
  return (
    <Card>
      <AppText weight="bold" tone="navy">
        {title}
      </AppText>
      <AppText>{hint}</AppText>
      <AppButton
        icon="file"
        label={action}
        onPress={() => follow(addPickedFile(verb))}
      />
    </Card>
  );
};

export default PickCard;
