import {StyleSheet, View} from 'react-native';
import {embedCode} from '../../services/share/embedCode';
import AppText from '../common/AppText';
import WebFrame from '../common/WebFrame';
import CopyCard from './CopyCard';

interface Props {
  url: string;
}

const MadeLink = ({url}: Props) => (
  <>
    <CopyCard name="Link" text={url} />
    <CopyCard name="Embed code" text={embedCode(url)} />
    <AppText role="heading" weight="bold" tone="navy">
      Embed preview
    </AppText>
    <View style={styles.preview}>
      <WebFrame url={url} title="Embed preview" />
    </View>
  </>
);

const styles = StyleSheet.create({
  preview: {
    height: 480,
    borderRadius: 12,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});

export default MadeLink;
