import {useMemo} from 'react';
import type {IncomingFeature} from '../../models/layerDraft';
import {editDraft, openAsDraft} from '../../redux/actions/draft';
import {editSavedMeasurement} from '../../redux/actions/savedMeasurements';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {selectUnits} from '../../redux/selectors/draft';
import {withStatedMargin} from '../../services/download/measurementFiles';
import {changing} from '../../services/measure/edits';
import {enclosureOf} from '../../services/measure/enclosure';
import {measureGeometry} from '../../services/measure/geometryFigures';
import {measureShape} from '../../services/measure/outline';
import {headlineOf} from '../../services/measure/summary';
import AppButton from '../common/AppButton';
import FactRow from '../common/FactRow';
import FigureRows from './FigureRows';

interface Props {
  layerId: string;
  feature: IncomingFeature;
  onOpen(): void;
}

/** The figures of a tapped line or polygon, and the way to Measure. */
const FeatureFigures = ({layerId, feature, onOpen}: Props) => {
  const dispatch = useAppDispatch();
  const units = useAppSelector(selectUnits);
  const saved = useAppSelector(state => state.layers.measurements[layerId]);
  const figures = useMemo(
    () =>
      saved
        ? Object.assign(measureShape(saved), {simpleShape: saved})
        : feature.geometry && measureGeometry(feature.geometry, 'drawn'),
    [saved, feature],
  );
  const enclosure = useMemo(() => enclosureOf(feature), [feature]);
  if (!figures) {
    return null;
  }
  const open = () => {
    onOpen();
    if (saved) {
      dispatch(editSavedMeasurement(layerId));
    } else if (dispatch(openAsDraft({...figures.simpleShape})) && enclosure) {
      // A step of its own, so that Undo gives the track as it was.
      dispatch(
        editDraft(changing(() => ({type: 'area', rings: enclosure.rings}))),
      );
    }
  };
  return (
    <>
      <FigureRows figures={withStatedMargin(figures, feature.properties)} />
      {enclosure && (
        <FactRow label="Encloses" value={headlineOf(enclosure, units)} />
      )}
      {figures.simpleShape && (
        <AppButton
          icon="ruler"
          label={saved ? 'Edit measurement' : 'Open in Measure'}
          onPress={open}
        />
      )}
    </>
  );
};

export default FeatureFigures;
