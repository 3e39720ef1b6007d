import {useState} from 'react';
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
  {value: 'pair', label: 'Lat/long'},
  {value: 'whole', label: 'One column'},
  {value: 'region', label: 'Region'},
] as const;

type Method = (typeof METHODS)[number]['value'];

const REGION_TYPES = [
  {value: 'country', label: 'Country'},
  {value: 'state', label: 'US state'},
  {value: 'zip', label: 'US zip code'},
] as const;

const methodOf = ({latCol, lonCol, regionType}: CsvChoice): Method => {
  if (regionType) {
    return 'region';
  }
  return latCol && latCol === lonCol ? 'whole' : 'pair';
};

const blankChoice = (method: Method): CsvChoice => ({
  latCol: null,
  lonCol: null,
  regionField: null,
  regionType: method === 'region' ? 'country' : null,
});

const optionsOf = (columns: string[]) =>
  columns.map(column => ({value: column, label: column}));

const ColumnChoice = ({
  table: {name, columns, numberColumns, suggested},
  choice,
  onChange,
}: Props) => {
  const [method, setMethod] = useState(methodOf(choice));
  const columnField = (
    label: string,
    key: 'latCol' | 'lonCol' | 'regionField',
    alsoKey = key,
  ) => (
    <SelectField
      label={label}
      options={optionsOf(columns)}
      value={choice[key]}
      onChange={column =>
        onChange({...choice, [key]: column, [alsoKey]: column})
      }
    />
  );
  const switchMethod = (chosen: Method) => {
    setMethod(chosen);
    onChange(chosen === methodOf(suggested) ? suggested : blankChoice(chosen));
  };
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
        value={method}
        onChange={switchMethod}
      />
      {method === 'pair' && (
        <>
          {columnField('Latitude column', 'latCol')}
          {columnField('Longitude column', 'lonCol')}
        </>
      )}
      {method === 'whole' &&
        columnField('Column of “lat, long” or WKT', 'latCol', 'lonCol')}
      {choice.regionType && (
        <>
          {columnField('Region column', 'regionField')}
          <Segmented
            label="Kind of region"
            options={REGION_TYPES}
            value={choice.regionType}
            onChange={regionType => onChange({...choice, regionType})}
          />
          {numberColumns.length > 0 && (
            <SelectField
              label="Shade by"
              options={[
                {value: null, label: 'Nothing (one colour)'},
                ...optionsOf(numberColumns),
              ]}
              value={choice.shadeField ?? null}
              onChange={shadeField => onChange({...choice, shadeField})}
            />
          )}
        </>
      )}
    </Card>
  );
};

export default ColumnChoice;
