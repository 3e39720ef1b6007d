import {copy} from '../../redux/actions/notices';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import AppButton from '../common/AppButton';
import AppText from '../common/AppText';
import Card from '../common/Card';

interface Props {
  name: string;
  text: string;
}

const CopyCard = ({name, text}: Props) => {
  const dispatch = useAppDispatch();
  return (
    <Card>
      <AppText weight="bold" tone="navy">
        {name}
      </AppText>
      <AppText size="small" selectable>
        {text}
      </AppText>
      <AppButton
        icon="copy"
        label={`Copy ${name.toLowerCase()}`}
        onPress={() => dispatch(copy(text))}
      />
    </Card>
  );
};

export default CopyCard;
