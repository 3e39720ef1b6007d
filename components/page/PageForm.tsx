import {useRef, type ReactNode} from 'react';
import {View} from 'react-native';
import type {MapPicture} from '../../models/mapHandle';
import type {PrintedPage} from '../../models/page';
import {deliverFile} from '../../redux/actions/deliverFile';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import {toPdf} from '../../services/device/pdf';
import {toPng} from '../../services/device/png';
import type {Outgoing} from '../../services/device/types';
import {missingText} from '../../services/page/mapParts';
import AppButton from '../common/AppButton';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Segmented from '../common/Segmented';
import TextField from '../common/TextField';
import {layout} from '../common/theme';
import PagePreview from './PagePreview';
import {PAPERS, type PageChoices} from './usePageChoices';

interface Props {
  choices: PageChoices;
  /** Empty while they are being made. */
  pages: PrintedPage[];
  picture?: MapPicture;
  isPdf: boolean;
  /** More choices. */
  children?: ReactNode;
}

const LONGEST_TITLE = 80;

/** The title and paper of an export or a plan, its buttons and its preview. */
const PageForm = ({choices, pages, picture, isPdf, children}: Props) => {
  const dispatch = useAppDispatch();
  const shown = useRef<View>(null);
  const {title} = choices;
  const isReady = pages.length > 0;
  const file: Outgoing = {
    name: `${title || 'Map'}.${isPdf ? 'pdf' : 'png'}`,
    mimeType: isPdf ? 'application/pdf' : 'image/png',
    write: async append =>
      append(await (isPdf ? toPdf(pages, title) : toPng(pages[0], shown))),
  };
  return (
    <>
      <Card>
        <TextField
          label="Title"
          value={choices.typed}
          onChangeText={choices.setTyped}
          maxLength={LONGEST_TITLE}
          selectTextOnFocus
        />
        {children}
        <Segmented
          label="Page size"
          options={PAPERS}
          value={choices.paper}
          onChange={choices.setPaper}
        />
        {picture && picture.missing.length > 0 && (
          <AppText role="alert" size="small" weight="medium" tone="danger">
            {missingText(picture)}
          </AppText>
        )}
        <View style={layout.row}>
          <AppButton
            icon="download"
            label="Save"
            isDisabled={!isReady}
            onPress={() => dispatch(deliverFile(file, 'save'))}
            style={layout.fill}
          />
          <AppButton
            icon="share"
            label="Share"
            look="quiet"
            isDisabled={!isReady}
            onPress={() => dispatch(deliverFile(file, 'share'))}
            style={layout.fill}
          />
        </View>
      </Card>
      {isReady && <PagePreview ref={shown} pages={pages} />}
    </>
  );
};

export default PageForm;
