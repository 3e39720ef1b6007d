import {useCallback} from 'react';
import type {SceneHit} from '../../models/scene';
import {loadFeature} from '../../redux/actions/features';
import {useAppSelector} from '../../redux/hooks/storeHooks';
import {useLoaded} from '../../redux/hooks/useLoaded';
import {selectLayer} from '../../redux/selectors/layers';
import {cellText} from '../../utils/cellText';
import AppText from '../common/AppText';
import FactRow from '../common/FactRow';
import LoadStatus from '../common/LoadStatus';
import Sheet from '../common/Sheet';
import FeatureFigures from '../measure/FeatureFigures';

interface Props {
  hit: SceneHit;
  onClose(): void;
}

const FeatureSheet = ({hit, onClose}: Props) => {
  const layer = useAppSelector(state => selectLayer(state, hit.layerId));
  const loaded = useLoaded(useCallback(() => loadFeature(hit), [hit]));
  const {properties = {}, extras} = loaded.value ?? {};
  const isPiece = layer?.content.type === 'vectorTiles';
  // A track's values for each of its points are no field, and far too long to show.
  const attributes = Object.entries(properties).filter(
    ([name]) =>
      isPiece || layer?.facts.fields.some(field => field.name === name),
  );

  return (
    <Sheet title={layer?.name ?? ''} onClose={onClose}>
      <LoadStatus of={loaded} />
      {extras?.remark && <AppText tone="navy">{extras.remark}</AppText>}
      {loaded.value && !isPiece && (
        <FeatureFigures
          layerId={hit.layerId}
          feature={loaded.value}
          onOpen={onClose}
        />
      )}
      {attributes.map(([name, value]) => (
        <FactRow key={name} label={name} value={cellText(value)} />
      ))}
      {isPiece && (
        <AppText size="small" tone="muted">
          Vector tiles hold shapes in pieces, so there is no length or area to
          give.
        </AppText>
      )}
      {loaded.value &&
        layer?.kind !== 'measurement' &&
        attributes.length === 0 && (
          <AppText tone="muted">This feature has no attributes.</AppText>
        )}
    </Sheet>
  );
};

export default FeatureSheet;
