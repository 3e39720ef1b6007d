import {useEffect, useState} from 'react';
import {Image, ScrollView, StyleSheet} from 'react-native';
import type {Size} from '../../models/geo';

interface Props {
  uri: string;
  label: string;
}

/**
 * A server's legend picture at its own size; a wide one scrolls. One that does not
 * load takes no room.
 */
const LegendImage = ({uri, label}: Props) => {
  const [size, setSize] = useState<Size>();
  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setSize({width, height}),
      () => setSize(undefined),
    );
  }, [uri]);
  return (
    size && (
      <ScrollView horizontal persistentScrollbar style={styles.frame}>
        <Image source={{uri}} aria-label={label} style={size} />
      </ScrollView>
    )
  );
};

const styles = StyleSheet.create({frame: {flexGrow: 0, maxWidth: '100%'}});

export default LegendImage;
