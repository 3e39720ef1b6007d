import type {ServiceType} from '../../models/serviceType';
import {addResource} from '../../redux/actions/addServices';
import {SERVICE_TYPES} from '../../services/remote/describeService';
import AppButton from '../common/AppButton';
import AppText from '../common/AppText';
import Card from '../common/Card';
import SelectField from '../common/SelectField';
import TextField from '../common/TextField';
import {useAddFlow} from './useAddFlow';

export interface ServiceEntry {
  service: ServiceType;
  url: string;
}

interface Props {
  entry: ServiceEntry;
  onChange(entry: ServiceEntry): void;
}

const TYPE_OPTIONS = SERVICE_TYPES.map(({type, label}) => ({
  value: type,
  label,
}));

const ServiceForm = ({entry, onChange}: Props) => {
  const follow = useAddFlow();
  const connect = () => follow(addResource({type: 'service', ...entry}));
  return (
    <Card>
      <SelectField
        label="Type"
        options={TYPE_OPTIONS}
        value={entry.service}
        onChange={service => onChange({...entry, service})}
      />
      <TextField
        label="URL"
        value={entry.url}
        onChangeText={url => onChange({...entry, url})}
        onSubmitEditing={connect}
        inputMode="url"
        enterKeyHint="go"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <AppText size="small" tone="muted">
        For example{' '}
        {SERVICE_TYPES.find(({type}) => type === entry.service)?.example}
      </AppText>
      <AppButton
        icon="link"
        label="Connect"
        isDisabled={entry.url.trim() === ''}
        onPress={connect}
      />
    </Card>
  );
};

export default ServiceForm;
