import {useCallback, useState} from 'react';
import type {Portal} from '../../models/catalog';
import {findDatasets} from '../../redux/actions/catalogs';
import {useLoaded} from '../../redux/hooks/useLoaded';
import {counted} from '../../utils/numbers';
import AppButton from '../common/AppButton';
import AppText from '../common/AppText';
import Card from '../common/Card';
import LoadStatus from '../common/LoadStatus';
import ResourceRow from './ResourceRow';

interface Props {
  portal: Portal;
  query: string;
  /** Null for the first page. */
  start: number | null;
}

/** One page of results, followed by the next once the user asks for it. */
const PortalResults = ({portal, query, start}: Props) => {
  const [wantsMore, setWantsMore] = useState(false);
  const page = useLoaded(
    useCallback(
      (signal: AbortSignal) => findDatasets(portal, query, start, signal),
      [portal, query, start],
    ),
  );
  const next = page.value?.next ?? null;
  return (
    <>
      <LoadStatus of={page} />
      {page.value && start === null && (
        <AppText size="small" tone="muted">
          {counted(page.value.total, 'dataset')} found
        </AppText>
      )}
      {page.value?.results.map(
        ({title, publisher, format, unavailable, resource}, index) => (
          <Card key={index} isTight>
            <ResourceRow
              title={title}
              details={[
                [publisher, format].filter(Boolean).join(' · '),
                unavailable,
              ]}
              resource={resource}
            />
          </Card>
        ),
      )}
      {next !== null &&
        (wantsMore ? (
          <PortalResults portal={portal} query={query} start={next} />
        ) : (
          <AppButton
            label="More results"
            look="quiet"
            onPress={() => setWantsMore(true)}
          />
        ))}
    </>
  );
};

export default PortalResults;
