import type {SnapshotDraft} from '../../services/share/buildSnapshot';
import AppText from '../common/AppText';

interface Props {
  draft: SnapshotDraft;
}

/** What leaves the device, and what does not. */
const SnapshotSummary = ({draft: {snapshot, leftOut, keysRemoved}}: Props) => (
  <>
    <AppText>
      Anyone with the link sees this view, with its basemap and online layers.
      Your markers stay on this device.
    </AppText>
    {snapshot.layers.map(({id, name, source}) => (
      <AppText key={id} size="small" tone="muted">
        Shared: {name}, from {source}
      </AppText>
    ))}
    {leftOut.map(({name, reason}, index) => (
      <AppText key={index} size="small" tone="muted">
        Left out: {name}. {reason}
      </AppText>
    ))}
    {keysRemoved.map((name, index) => (
      <AppText key={index} size="small" tone="muted">
        {name} is shared without its key or password, so it may not load for
        others.
      </AppText>
    ))}
  </>
);

export default SnapshotSummary;
