import {View} from 'react-native';
import {accessText, openSettings} from '../../redux/actions/access';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import type {Access} from '../../services/device/types';
import AppButton from '../common/AppButton';
import AppText from '../common/AppText';
import Card from '../common/Card';
import {layout} from '../common/theme';

interface Props {
  access: Access;
  onRetry(): void;
}

const AccessCard = ({access, onRetry}: Props) => {
  const dispatch = useAppDispatch();
  const {title, body} = accessText('location', access);
  return (
    <Card>
      <AppText weight="bold" tone="navy" isCompact>
        {title}
      </AppText>
      <AppText size="small" isCompact>
        {body}
      </AppText>
      <View style={layout.row}>
        <AppButton
          label="Open settings"
          onPress={() => dispatch(openSettings(access))}
          style={layout.fill}
        />
        <AppButton label="Try again" look="quiet" onPress={onRetry} />
      </View>
    </Card>
  );
};

export default AccessCard;
