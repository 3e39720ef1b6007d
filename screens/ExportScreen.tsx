import {useState} from 'react';
import Card from '../components/common/Card';
import Page from '../components/common/Page';
import Segmented from '../components/common/Segmented';
import TextField from '../components/common/TextField';
import ExportButtons from '../components/export/ExportButtons';
import PagePreview from '../components/export/PagePreview';
import {useCamera} from '../context/CameraContext';
import pageSizes from '../fixtures/pageSizes.json';

const FORMATS = [
  {value: false, label: 'PNG'},
  {value: true, label: 'PDF'},
];
const PAPERS = pageSizes.map(paper => ({value: paper, label: paper.name}));
const LONGEST_TITLE = 80;

const ExportScreen = () => {
  const picture = useCamera().picture.get();
  const [title, setTitle] = useState('My map');
  const [isPdf, setIsPdf] = useState(false);
  const [paper, setPaper] = useState(pageSizes[0]);
  if (!picture) {
    return null;
  }
  const page =
    picture.size.width > picture.size.height
      ? {width: paper.longPt, height: paper.shortPt}
      : {width: paper.shortPt, height: paper.longPt};
  const content = {picture, page, title: title.trim()};
  return (
    <Page>
      <Card>
        <TextField
          label="Title"
          value={title}
          onChangeText={setTitle}
          maxLength={LONGEST_TITLE}
          selectTextOnFocus
        />
        <Segmented
          label="Format"
          options={FORMATS}
          value={isPdf}
          onChange={setIsPdf}
        />
        <Segmented
          label="Page size"
          options={PAPERS}
          value={paper}
          onChange={setPaper}
        />
        <ExportButtons {...content} isPdf={isPdf} />
      </Card>
      <PagePreview {...content} />
    </Page>
  );
};

export default ExportScreen;
