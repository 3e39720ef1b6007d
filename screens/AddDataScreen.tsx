import {useRoute} from '@react-navigation/native';
import {useState} from 'react';
import CatalogList from '../components/addData/CatalogList';
import PickCard from '../components/addData/PickCard';
import ServiceForm, {
  type ServiceEntry,
} from '../components/addData/ServiceForm';
import Page from '../components/common/Page';
import Segmented from '../components/common/Segmented';
import texts from '../fixtures/addDataTexts.json';

const TABS = [
  {value: 'file', label: 'File'},
  {value: 'service', label: 'Service URL'},
  {value: 'tiles', label: 'Offline tiles'},
  {value: 'catalog', label: 'Catalog'},
  {value: 'convert', label: 'Convert'},
] as const;

/** The Basemaps screen leads to a tab, for a basemap's tiles. */
type Params = {tab: 'service' | 'tiles'} | undefined;

const AddDataScreen = () => {
  const params = useRoute().params as Params;
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>(
    params?.tab ?? 'file',
  );
  const [service, setService] = useState<ServiceEntry>({
    service: params ? 'xyzRaster' : 'wms',
    url: '',
  });
  return (
    <Page>
      <Segmented
        label="Kind of data"
        options={TABS}
        value={tab}
        onChange={setTab}
        columns={3}
      />
      {tab === 'service' ? (
        <ServiceForm entry={service} onChange={setService} />
      ) : (
        <PickCard
          {...texts[tab]}
          verb={tab === 'convert' ? 'convert' : 'open'}
        />
      )}
      {tab === 'catalog' && <CatalogList />}
    </Page>
  );
};

export default AddDataScreen;
