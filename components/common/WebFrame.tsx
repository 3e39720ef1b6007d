import {useImperativeHandle, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {WebView} from 'react-native-webview';
import type {WebFrameProps} from './webFrameProps';

const WebFrame = ({url, title, ref, onMessage}: WebFrameProps) => {
  const view = useRef<WebView>(null);
  // The system may end the page's process, and on Android the view is then unusable.
  const [life, setLife] = useState(0);
  const restart = () => setLife(life + 1);
  useImperativeHandle(
    ref,
    () => ({post: message => view.current?.postMessage(message)}),
    [],
  );
  return (
    <WebView
      key={life}
      ref={view}
      accessibilityLabel={title}
      source={{uri: url}}
      scrollEnabled={false}
      style={styles.clear}
      onMessage={event => onMessage?.(event.nativeEvent.data)}
      onContentProcessDidTerminate={restart}
      onRenderProcessGone={restart}
    />
  );
};

const styles = StyleSheet.create({clear: {backgroundColor: 'transparent'}});

export default WebFrame;
