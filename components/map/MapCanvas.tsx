import {setAccessToken, setTelemetryEnabled} from '@rnmapbox/maps';
import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {mapboxToken} from '../../services/device/config';
import {messageOf} from '../../utils/errors';
import AppText from '../common/AppText';
import {colors, layout} from '../common/theme';
import type {MapCanvasProps} from './mapCanvasProps';
import MapboxCanvas from './phone/MapboxCanvas';

const NO_TOKEN =
  'The map needs a Mapbox token, and this build has none. Put a public token in .env as MAPBOX_TOKEN, then build the app again.';

let preparing: Promise<void> | undefined;

/**
 * On Android a map view crashes until the token is set, and the telemetry
 * switch builds one that is never destroyed.
 */
const prepareMapbox = (): Promise<void> =>
  (preparing ??= setAccessToken(mapboxToken).then(() =>
    setTelemetryEnabled(false),
  ));

const MapCanvas = (props: MapCanvasProps) => {
  const [isReady, setIsReady] = useState(false);
  const [problem, setProblem] = useState(mapboxToken ? '' : NO_TOKEN);
  useEffect(() => {
    if (mapboxToken) {
      prepareMapbox().then(
        () => setIsReady(true),
        error => setProblem(messageOf(error)),
      );
    }
  }, []);

  // Sources and glyphs are read once, so a new origin needs a new map.
  return isReady ? (
    <MapboxCanvas key={props.localOrigin} {...props} />
  ) : (
    <View style={[layout.cover, layout.centred, styles.space]}>
      <AppText tone="white">{problem}</AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  space: {padding: 64, backgroundColor: colors.navy},
});

export default MapCanvas;
