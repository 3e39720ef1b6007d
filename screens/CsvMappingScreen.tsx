import {useState} from 'react';
import {useAddQuestion} from '../components/addData/useAddFlow';
import AppText from '../components/common/AppText';
import Page from '../components/common/Page';
import ColumnChoice from '../components/csvMapping/ColumnChoice';
import MappingOutcome from '../components/csvMapping/MappingOutcome';

const CsvMappingScreen = () => {
  const question = useAddQuestion<'csvMapping'>();
  const [choice, setChoice] = useState(question.table.suggested);
  return (
    <Page>
      <ColumnChoice
        table={question.table}
        choice={choice}
        onChange={setChoice}
      />
      {(choice.latCol && choice.lonCol) || choice.regionField ? (
        <MappingOutcome question={question} choice={choice} />
      ) : (
        <AppText tone="muted">
          Choose the columns that say where a row lies.
        </AppText>
      )}
    </Page>
  );
};

export default CsvMappingScreen;
