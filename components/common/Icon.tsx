import {StyleSheet} from 'react-native';
import {ICONS, type IconName} from '../../assets/svgs';
import {colors, type Tone} from './theme';

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

const Icon = ({name, tone = 'slate', size = 22}: Props) => {
  const Drawing = ICONS[name];
  return (
    <Drawing
      aria-hidden
      width={size}
      height={size}
      color={colors[tone]}
      style={styles.icon}
    />
  );
};

const styles = StyleSheet.create({icon: {flexShrink: 0}});

export default Icon;
