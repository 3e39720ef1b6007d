import type {CsvChoice} from '../../models/csvMapping';
import type {CsvTable} from '../../services/formats/types';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Segmented from '../common/Segmented';
import SelectField from '../common/SelectField';

interface Props {
  table: CsvTable;
  choice: CsvChoice;
  onChange(choice: CsvChoice): void;
}

const METHODS = [
  {value: false, label: 'Lat/long'},
  {value: true, label: 'Region'},
];

const REGION_TYPES = [
  {value: 'country', label: 'Country'},
  {value: 'state', label: 'US state'},
  {value: 'zip', label: 'Zip code'},
] as const;

const ColumnChoice = ({
  table: {name, columns, suggested},
  choice,
  onChange,
}: Props) => {
  const options = columns.map(column => ({value: column, label: column}));
  const columnField = (
    label: string,
    key: 'latCol' | 'lonCol' | 'regionField',
  ) => (
    <SelectField
      label={label}
      options={options}
      value={choice[key]}
      onChange={column => onChange({...choice, [key]: column})}
    />
  );
  const switchMethod = (byRegion: boolean) =>
    onChange(
      byRegion
        ? {
            ...suggested,
            latCol: null,
            lonCol: null,
            regionType: suggested.regionType ?? 'country',
          }
        : {...suggested, regionField: null, regionType: null},
    );
  return (
    <Card>
      <AppText weight="bold" tone="navy">
        {name}
      </AppText>
      <AppText size="small" tone="muted" numberOfLines={3}>
        Columns: {columns.join(', ')}
      </AppText>
      <Segmented
        label="Place rows by"
        options={METHODS}
        value={choice.regionType !== null}
        onChange={switchMethod}
      />
      {choice.regionType ? (
        <>
          {columnField('Region column', 'regionField')}
          <Segmented
            label="Kind of region"
            options={REGION_TYPES}
            value={choice.regionType}
            onChange={regionType => onChange({...choice, regionType})}
          />
        </>
      ) : (
        <>
          {columnField('Latitude column', 'latCol')}
          {columnField('Longitude column', 'lonCol')}
        </>
      )}
    </Card>
  );
};

export default ColumnChoice;
