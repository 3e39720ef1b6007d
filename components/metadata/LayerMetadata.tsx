import type {ReactNode} from 'react';
import type {Layer} from '../../models/layer';
import {formatLatLon} from '../../services/coordinates/format';
import {grouped} from '../../utils/numbers';
import {wrapDegrees} from '../../services/geometry/sphere';
import {withoutSecrets} from '../../utils/url';
import AppText from '../common/AppText';
import Card from '../common/Card';
import FactRow from '../common/FactRow';
import Page from '../common/Page';

interface Props {
  layer: Layer;
}

const section = (title: string, content: ReactNode) => (
  <Card>
    <AppText role="heading" weight="bold" tone="navy">
      {title}
    </AppText>
    {typeof content === 'string' ? (
      <AppText size="small" selectable>
        {content}
      </AppText>
    ) : (
      content
    )}
  </Card>
);

const LayerMetadata = ({
  layer: {name, source, extent, featureCount, timeField, facts},
}: Props) => {
  const rows = {
    Source: withoutSecrets(source),
    Type: facts.format,
    CRS: facts.crs,
    Features: featureCount !== null && grouped(featureCount),
    'Extent from': extent && formatLatLon([wrapDegrees(extent[0]), extent[1]]),
    'Extent to': extent && formatLatLon([wrapDegrees(extent[2]), extent[3]]),
    'Time field': timeField,
    Credit: facts.credit,
  };
  return (
    <Page>
      {section(
        name,
        Object.entries(rows).map(([label, value]) =>
          value ? <FactRow key={label} label={label} value={value} /> : null,
        ),
      )}
      {facts.abstract ? section('Abstract', facts.abstract) : null}
      {facts.notes.length > 0 && section('Notes', facts.notes.join('\n\n'))}
      {facts.fields.length > 0 &&
        section(
          'Fields',
          facts.fields.map(field => (
            <FactRow
              key={field.name}
              label={field.name}
              value={field.time ? 'time' : field.type}
            />
          )),
        )}
    </Page>
  );
};

export default LayerMetadata;
