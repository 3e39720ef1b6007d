import {useEffect, useState} from 'react';
import {Image} from 'react-native';
import type {Size} from '../../models/geo';

interface Props {
  uri: string;
  label: string;
}

const WIDEST = 200;

/** A server's legend picture at its own size. One that does not load takes no room. */
const LegendImage = ({uri, label}: Props) => {
  const [size, setSize] = useState<Size>();
  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) =>
        setSize({
          width: Math.min(width, WIDEST),
          height: height * Math.min(1, WIDEST / width),
        }),
      () => setSize(undefined),
    );
  }, [uri]);
  return size && <Image source={{uri}} aria-label={label} style={size} />;
};

export default LegendImage;
