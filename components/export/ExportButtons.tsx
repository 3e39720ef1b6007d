import {toByteArray} from 'base64-js';
import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {captureRef} from 'react-native-view-shot';
import {deliverFile} from '../../redux/actions/deliverFile';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import {imageToPdf} from '../../services/device/pdf';
import type {Outgoing} from '../../services/device/types';
import AppButton from '../common/AppButton';
import {layout} from '../common/theme';
import ExportPage, {TITLE_BAND, type PageContent} from './ExportPage';

interface Props extends PageContent {
  isPdf: boolean;
}

const ExportButtons = ({isPdf, picture, page, title}: Props) => {
  const dispatch = useAppDispatch();
  const fullSize = useRef<View>(null);
  const file: Outgoing = {
    name: `${title || 'Map'}.${isPdf ? 'pdf' : 'png'}`,
    mimeType: isPdf ? 'application/pdf' : 'image/png',
    write: async append => {
      const base64 = await captureRef(fullSize, {
        format: 'png',
        result: 'base64',
        useRenderInContext: true,
      });
      const png = toByteArray(base64.replace(/\s/g, ''));
      const sheet = {
        png,
        title,
        widthPt: page.width,
        heightPt: page.height,
        titleBandPt: TITLE_BAND,
      };
      await append(isPdf ? await imageToPdf(sheet) : png);
    },
  };
  return (
    <View style={layout.row}>
      <AppButton
        icon="download"
        label="Save"
        onPress={() => dispatch(deliverFile(file, 'save'))}
        style={layout.fill}
      />
      <AppButton
        icon="share"
        label="Share"
        look="quiet"
        onPress={() => dispatch(deliverFile(file, 'share'))}
        style={layout.fill}
      />
      <View aria-hidden style={styles.offScreen}>
        {/* A PDF gets its title as real text. */}
        <ExportPage
          ref={fullSize}
          picture={picture}
          page={page}
          title={isPdf ? '' : title}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  offScreen: {position: 'absolute', bottom: 0, left: -5000},
});

export default ExportButtons;
