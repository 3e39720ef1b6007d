import type {StaticScreenProps} from '@react-navigation/native';
import {useState} from 'react';
import PortalResults from '../components/catalog/PortalResults';
import Page from '../components/common/Page';
import TextField from '../components/common/TextField';
import type {Portal} from '../models/catalog';

type Props = StaticScreenProps<{name: string; portal: Portal}>;

const PortalScreen = ({route: {params}}: Props) => {
  // Counted, so that the same words can be sent again.
  const [search, setSearch] = useState({query: '', count: 0});
  return (
    <Page>
      <TextField
        label={`Search ${params.name}`}
        inputMode="search"
        enterKeyHint="search"
        onSubmitEditing={event =>
          setSearch({
            query: event.nativeEvent.text.trim(),
            count: search.count + 1,
          })
        }
      />
      <PortalResults
        key={search.count}
        portal={params.portal}
        query={search.query}
        start={null}
      />
    </Page>
  );
};

export default PortalScreen;
