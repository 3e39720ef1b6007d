import type {StaticScreenProps} from '@react-navigation/native';
import LoadStatus from '../components/common/LoadStatus';
import Page from '../components/common/Page';
import PageForm from '../components/page/PageForm';
import {usePageChoices} from '../components/page/usePageChoices';
import HiddenMap from '../components/plan/HiddenMap';
import {usePlan} from '../components/plan/usePlan';
import type {Plot} from '../models/plot';
import {planPages} from '../services/plan/planPages';

type Props = StaticScreenProps<{title: string; plots: Plot[]}>;

const PlanScreen = ({route: {params}}: Props) => {
  const choices = usePageChoices(params.title);
  const {plan, hiddenMap} = usePlan(params.plots, choices.paper);
  const ready = plan.isLoading ? undefined : plan.value;
  return (
    <>
      {hiddenMap && <HiddenMap {...hiddenMap} />}
      <Page>
        <PageForm
          choices={choices}
          pages={ready ? planPages(ready, choices.title) : []}
          picture={ready?.picture}
          isPdf
        />
        <LoadStatus of={plan} />
      </Page>
    </>
  );
};

export default PlanScreen;
