import type {ReactNode} from 'react';
import {View} from 'react-native';
import {leaveMode} from '../../redux/actions/leaveMode';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import {layout} from '../common/theme';

interface Props {
  name: string;
  /** Stands in place of the name. */
  heading?: ReactNode;
  action?: ReactNode;
  children?: ReactNode;
}

/** The card above a tool, with the way back to the globe. */
const ToolCard = ({name, heading, action, children}: Props) => {
  const dispatch = useAppDispatch();
  return (
    <Card isTight>
      <View style={layout.row}>
        <IconButton
          icon="back"
          label={`Exit ${name}`}
          onPress={() => dispatch(leaveMode())}
        />
        {heading ?? (
          <AppText
            role="heading"
            weight="bold"
            tone="navy"
            numberOfLines={1}
            isCompact
            style={layout.fill}>
            {name}
          </AppText>
        )}
        {action}
      </View>
      {children}
    </Card>
  );
};

export default ToolCard;
