import {useState, type Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import type {PrintedPage} from '../../models/page';
import AppButton from '../common/AppButton';
import AppText from '../common/AppText';
import {layout} from '../common/theme';
import PageView from './PageView';

interface Props {
  pages: PrintedPage[];
  /** To the shown page, at its full size. */
  ref: Ref<View>;
}

const PagePreview = ({pages, ref}: Props) => {
  const [width, setWidth] = useState(0);
  const [wanted, setWanted] = useState(0);
  const index = Math.min(wanted, pages.length - 1);
  const {size} = pages[index];
  const scale = width / size.width;
  const turn = (label: string, to: number) => (
    <AppButton
      label={label}
      look="quiet"
      isDisabled={!pages[to]}
      onPress={() => setWanted(to)}
      style={layout.fill}
    />
  );
  return (
    <>
      {pages.length > 1 && (
        <View style={layout.row}>
          {turn('Previous', index - 1)}
          <AppText size="small">{`Page ${index + 1} of ${pages.length}`}</AppText>
          {turn('Next', index + 1)}
        </View>
      )}
      <View
        accessible
        aria-label="Preview of the page"
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={[layout.raised, styles.frame, {height: size.height * scale}]}>
        <View style={[size, styles.page, {transform: [{scale}]}]}>
          <PageView ref={ref} page={pages[index]} />
        </View>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  frame: {overflow: 'hidden'},
  page: {position: 'absolute', transformOrigin: 'top left'},
});

export default PagePreview;
