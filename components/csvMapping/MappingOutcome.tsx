import {useCallback, useState} from 'react';
import type {CsvChoice} from '../../models/csvMapping';
import type {AddQuestion} from '../../redux/actions/addSteps';
import {addTable, previewTable} from '../../redux/actions/addTables';
import {useLoaded} from '../../redux/hooks/useLoaded';
import {grouped} from '../../utils/numbers';
import {useAddFlow} from '../addData/useAddFlow';
import AppButton from '../common/AppButton';
import AppText from '../common/AppText';
import Card from '../common/Card';
import LoadStatus from '../common/LoadStatus';
import ProgressBar from '../common/ProgressBar';

interface Props {
  question: Extract<AddQuestion, {next: 'csvMapping'}>;
  choice: CsvChoice;
}

const MappingOutcome = ({question, choice}: Props) => {
  const follow = useAddFlow();
  const [progress, setProgress] = useState(0);
  const preview = useLoaded(
    useCallback(
      (signal: AbortSignal) =>
        previewTable(question.table, choice, signal, setProgress),
      [question, choice],
    ),
  );
  const outcome = preview.isLoading ? undefined : preview.value;
  return (
    <Card>
      <LoadStatus of={preview} />
      {preview.isLoading && <ProgressBar fraction={progress} />}
      {outcome && (
        <>
          <AppText size="title" weight="bold" tone="navy" aria-live="polite">
            {grouped(outcome.placed)} placed, {grouped(outcome.failed)} failed
          </AppText>
          {outcome.advice && <AppText tone="navy">{outcome.advice}</AppText>}
          <AppButton
            label="Add layer"
            isDisabled={outcome.placed === 0}
            onPress={() => follow(addTable(question, choice, outcome))}
          />
          {outcome.failures.map(({row, reason}) => (
            <AppText key={row} size="small">
              Row {grouped(row)}: {reason}
            </AppText>
          ))}
          {outcome.failed > outcome.failures.length && (
            <AppText size="small" tone="muted">
              and {grouped(outcome.failed - outcome.failures.length)} more
            </AppText>
          )}
        </>
      )}
    </Card>
  );
};

export default MappingOutcome;
