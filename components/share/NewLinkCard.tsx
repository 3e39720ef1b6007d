import {useMemo, useState} from 'react';
import type {Snapshot} from '../../models/snapshot';
import {useAppSelector} from '../../redux/hooks/storeHooks';
import {selectWholeMap} from '../../redux/selectors/snapshot';
import {buildSnapshot} from '../../services/share/buildSnapshot';
import {layerOffer} from '../../services/share/layerOffer';
import {toggled} from '../../utils/toggled';
import AppButton from '../common/AppButton';
import AppText from '../common/AppText';
import Card from '../common/Card';
import LayerTick from './LayerTick';

interface Props {
  onCreate(snapshot: Snapshot): void;
}

/** What leaves the device, and what does not. */
const NewLinkCard = ({onCreate}: Props) => {
  const map = useAppSelector(selectWholeMap);
  const offers = useMemo(
    () => map.layers.flatMap(layer => layerOffer(layer) ?? []).reverse(),
    [map.layers],
  );
  const [ticked, setTicked] = useState(() =>
    offers.filter(offer => offer.startsTicked).map(({layer}) => layer.id),
  );
  const offered = offers.map(({layer}) => layer);
  const local = map.layers.filter(
    own => !offered.some(({id}) => id === own.id),
  );
  const snapshot = buildSnapshot(
    map,
    offered.filter(({id}) => ticked.includes(id)).reverse(),
  );
  return (
    <Card>
      <AppText>
        Anyone with the link sees this view
        {snapshot.time && ', at the time on the slider'}, with its basemap
        {offers.length > 0 && ' and the layers that you tick'}.
      </AppText>
      {offers.map(offer => (
        <LayerTick
          key={offer.layer.id}
          offer={offer}
          isTicked={ticked.includes(offer.layer.id)}
          onPress={() => setTicked(toggled(ticked, offer.layer.id))}
        />
      ))}
      <AppText size="small" tone="muted">
        {local.length > 0 &&
          `Left out: ${local.map(({name}) => name).join(', ')}. `}
        Files, measurements and markers stay on this device.
      </AppText>
      <AppButton
        icon="link"
        label="Create link"
        onPress={() => onCreate(snapshot)}
      />
    </Card>
  );
};

export default NewLinkCard;
