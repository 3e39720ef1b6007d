import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../common/theme';
import ExportPage, {type PageContent} from './ExportPage';

const PagePreview = (content: PageContent) => {
  const [width, setWidth] = useState(0);
  const scale = width / content.page.width;
  return (
    <View
      accessible
      aria-label="Preview of the page"
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[
        layout.raised,
        styles.frame,
        {height: content.page.height * scale},
      ]}>
      <View style={[content.page, styles.page, {transform: [{scale}]}]}>
        <ExportPage {...content} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {overflow: 'hidden'},
  page: {position: 'absolute', transformOrigin: 'top left'},
});

export default PagePreview;
