import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import AppButton from '../components/common/AppButton';
import AppText from '../components/common/AppText';
import Card from '../components/common/Card';
import Page from '../components/common/Page';
import WebFrame from '../components/common/WebFrame';
import CopyCard from '../components/share/CopyCard';
import SnapshotSummary from '../components/share/SnapshotSummary';
import type {ShareLink} from '../models/backend';
import {createShareLink} from '../redux/actions/sharing';
import {useAppDispatch, useAppSelector} from '../redux/hooks/storeHooks';
import {selectSnapshot} from '../redux/selectors/snapshot';
import {embedCode} from '../services/share/embedCode';

const ShareScreen = () => {
  const dispatch = useAppDispatch();
  const draft = useAppSelector(selectSnapshot);
  const [link, setLink] = useState<ShareLink>();
  return (
    <Page>
      <Card>
        <SnapshotSummary draft={draft} />
        {!link && (
          <AppButton
            icon="link"
            label="Create link"
            onPress={() =>
              dispatch(createShareLink(draft.snapshot)).then(setLink)
            }
          />
        )}
      </Card>
      {link && (
        <>
          <CopyCard name="Link" text={link.url} />
          <CopyCard name="Embed code" text={embedCode(link.url)} />
          <AppText weight="bold" tone="navy">
            Embed preview
          </AppText>
          <View style={styles.preview}>
            <WebFrame url={link.url} title="Embed preview" />
          </View>
        </>
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  preview: {
    height: 480,
    borderRadius: 12,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});

export default ShareScreen;
