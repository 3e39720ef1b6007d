import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import AppText from '../components/common/AppText';
import Gradient from '../components/common/Gradient';
import Icon from '../components/common/Icon';
import IconButton from '../components/common/IconButton';
import {layout} from '../components/common/theme';
import type {Heading} from './headings';

interface Props {
  heading: Heading;
  onBack(): void;
}

const StackHeader = ({heading: [icon, title, description], onBack}: Props) => {
  const {top, left, right} = useSafeAreaInsets();
  return (
    <Gradient style={{paddingTop: top, paddingLeft: left, paddingRight: right}}>
      <View style={[layout.row, styles.bar]}>
        <IconButton icon="back" label="Back" tone="white" onPress={onBack} />
        <View style={layout.fill}>
          <View style={layout.row}>
            <Icon name={icon} tone="white" />
            <AppText
              role="heading"
              size="title"
              weight="bold"
              tone="white"
              isCompact
              style={layout.shrink}>
              {title}
            </AppText>
          </View>
          <AppText
            size="small"
            tone="white"
            isCompact
            style={styles.description}>
            {description}
          </AppText>
        </View>
      </View>
    </Gradient>
  );
};

const styles = StyleSheet.create({
  bar: {paddingVertical: 16, paddingHorizontal: 8},
  description: {marginTop: 4},
});

export default StackHeader;
