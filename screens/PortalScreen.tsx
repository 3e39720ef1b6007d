import type {StaticScreenProps} from '@react-navigation/native';
import {useState} from 'react';
import PortalResults from '../components/catalog/PortalResults';
import Page from '../components/common/Page';
import TextField from '../components/common/TextField';
import type {Portal} from '../models/catalog';

type Props = StaticScreenProps<{name: string; portal: Portal}>;

const PortalScreen = ({route: {params}}: Props) => {
  const [query, setQuery] = useState('');
  return (
    <Page>
      <TextField
        label={`Search ${params.name}`}
        inputMode="search"
        enterKeyHint="search"
        onSubmitEditing={event => setQuery(event.nativeEvent.text.trim())}
      />
      <PortalResults
        key={query}
        portal={params.portal}
        query={query}
        start={null}
      />
    </Page>
  );
};

export default PortalScreen;
