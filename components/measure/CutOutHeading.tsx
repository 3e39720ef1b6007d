import {StyleSheet, View} from 'react-native';
import {editDraft} from '../../redux/actions/draft';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import {removeCutOut} from '../../services/measure/edits';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import {layout} from '../common/theme';

interface Props {
  ring: number;
}

const CutOutHeading = ({ring}: Props) => {
  const dispatch = useAppDispatch();
  return (
    <View style={[layout.bar, layout.ruled, styles.heading]}>
      <AppText size="small" weight="bold" tone="navy" style={layout.fill}>
        Cut-out {ring}
      </AppText>
      <IconButton
        icon="remove"
        label={`Remove cut-out ${ring}`}
        tone="danger"
        onPress={() => dispatch(editDraft(removeCutOut(ring)))}
      />
    </View>
  );
};

const styles = StyleSheet.create({heading: {paddingLeft: 16, paddingRight: 6}});

export default CutOutHeading;
