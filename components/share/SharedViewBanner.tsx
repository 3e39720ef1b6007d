import {useContext} from 'react';
import {StyleSheet} from 'react-native';
import {openOwnMap} from '../../services/device/ownMap';
import AppButton from '../common/AppButton';
import AppText from '../common/AppText';
import Card from '../common/Card';
import {layout} from '../common/theme';
import {IsSharedView} from './IsSharedView';

const SharedViewBanner = () =>
  useContext(IsSharedView) ? (
    <Card isTight style={[layout.row, layout.column, styles.banner]}>
      <AppText size="small" tone="navy" isCompact style={layout.fill}>
        This shared view is temporary. Changes are not kept.
      </AppText>
      <AppButton
        label="My own map"
        accessibilityLabel="Open my own map"
        look="quiet"
        onPress={openOwnMap}
      />
    </Card>
  ) : null;

const styles = StyleSheet.create({banner: {paddingLeft: 12}});

export default SharedViewBanner;
