import {useCallback, useMemo} from 'react';
import {View} from 'react-native';
import type {SceneHit} from '../../models/scene';
import {openAsDraft} from '../../redux/actions/draft';
import {loadFeature} from '../../redux/actions/features';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {useLoaded} from '../../redux/hooks/useLoaded';
import {selectLayer} from '../../redux/selectors/layers';
import {measureGeometry} from '../../services/measure/geometryFigures';
import {cellText} from '../../utils/cellText';
import AppButton from '../common/AppButton';
import AppText from '../common/AppText';
import FactRow from '../common/FactRow';
import LoadStatus from '../common/LoadStatus';
import Sheet from '../common/Sheet';
import {layout} from '../common/theme';
import FigureRows from '../measure/FigureRows';

interface Props {
  hit: SceneHit;
  onClose(): void;
}

const FeatureSheet = ({hit, onClose}: Props) => {
  const dispatch = useAppDispatch();
  const layer = useAppSelector(state => selectLayer(state, hit.layerId));
  const loaded = useLoaded(useCallback(() => loadFeature(hit), [hit]));
  const {geometry, properties = {}} = loaded.value ?? {};
  const isPiece = layer?.content.type === 'vectorTiles';
  const layerId = layer?.kind === 'measurement' ? layer.id : null;
  const figures = useMemo(
    () => (geometry && !isPiece ? measureGeometry(geometry) : null),
    [geometry, isPiece],
  );
  const shape = figures?.simpleShape;
  // A track's values for each of its points are no field, and far too long to show.
  const attributes = Object.entries(properties).filter(
    ([name]) =>
      isPiece || layer?.facts.fields.some(field => field.name === name),
  );

  return (
    <Sheet title={layer?.name ?? ''} onClose={onClose}>
      <LoadStatus of={loaded} />
      {figures && <FigureRows figures={figures} />}
      {shape && (
        <AppButton
          icon="ruler"
          label={layerId ? 'Edit measurement' : 'Open in Measure'}
          onPress={() => {
            onClose();
            dispatch(openAsDraft({...shape, layerId}));
          }}
        />
      )}
      {figures && !shape && attributes.length > 0 && (
        <View style={layout.ruled} />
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
      {loaded.value && !figures && attributes.length === 0 && (
        <AppText tone="muted">This feature has no attributes.</AppText>
      )}
    </Sheet>
  );
};

export default FeatureSheet;
