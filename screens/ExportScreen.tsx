import {useState} from 'react';
import Page from '../components/common/Page';
import Segmented from '../components/common/Segmented';
import PageForm from '../components/page/PageForm';
import {usePageChoices} from '../components/page/usePageChoices';
import {useCamera} from '../context/CameraContext';
import {useAppSelector} from '../redux/hooks/storeHooks';
import {selectUnits} from '../redux/selectors/draft';
import {viewPage} from '../services/page/viewPage';

const FORMATS = [
  {value: false, label: 'PNG'},
  {value: true, label: 'PDF'},
];

const ExportScreen = () => {
  const picture = useCamera().picture.get();
  const units = useAppSelector(selectUnits);
  const choices = usePageChoices('My map');
  const [isPdf, setIsPdf] = useState(false);
  return (
    picture && (
      <Page>
        <PageForm
          choices={choices}
          pages={[viewPage(picture, choices.paper, choices.title, units)]}
          picture={picture}
          isPdf={isPdf}>
          <Segmented
            label="Format"
            options={FORMATS}
            value={isPdf}
            onChange={setIsPdf}
          />
        </PageForm>
      </Page>
    )
  );
};

export default ExportScreen;
