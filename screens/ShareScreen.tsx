import {useContext, useState} from 'react';
import AppText from '../components/common/AppText';
import LoadStatus from '../components/common/LoadStatus';
import Page from '../components/common/Page';
import {IsSharedView} from '../components/share/IsSharedView';
import LinkRow from '../components/share/LinkRow';
import MadeLink from '../components/share/MadeLink';
import NewLinkCard from '../components/share/NewLinkCard';
import type {Snapshot} from '../models/snapshot';
import {
  createShareLink,
  deleteShareLink,
  listShareLinks,
} from '../redux/actions/sharing';
import {useAppDispatch} from '../redux/hooks/storeHooks';
import {useLoaded} from '../redux/hooks/useLoaded';

const ShareScreen = () => {
  const dispatch = useAppDispatch();
  const isSharedView = useContext(IsSharedView);
  const stored = useLoaded(listShareLinks);
  const [madeId, setMadeId] = useState<string>();
  const links = stored.value ?? [];
  const made = links.find(({id}) => id === madeId);
  const create = async (snapshot: Snapshot) => {
    setMadeId((await dispatch(createShareLink(snapshot)))?.id);
    stored.retry();
  };
  return (
    <Page>
      {isSharedView && (
        <AppText>
          This shared view is temporary: a link that you make here can be
          deleted only until you leave.
        </AppText>
      )}
      {made ? <MadeLink url={made.url} /> : <NewLinkCard onCreate={create} />}
      {links.length > 0 && (
        <AppText role="heading" weight="bold" tone="navy">
          Your links
        </AppText>
      )}
      {links.map(link => (
        <LinkRow
          key={link.id}
          link={link}
          onDelete={() => dispatch(deleteShareLink(link)).then(stored.retry)}
        />
      ))}
      <LoadStatus of={stored} />
    </Page>
  );
};

export default ShareScreen;
