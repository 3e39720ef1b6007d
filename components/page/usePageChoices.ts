import {useState} from 'react';
import pageSizes from '../../fixtures/pageSizes.json';

export const PAPERS = pageSizes.map(({name, shortPt, longPt}) => ({
  label: name,
  value: {width: shortPt, height: longPt},
}));

export const usePageChoices = (firstTitle: string) => {
  const [typed, setTyped] = useState(firstTitle);
  const [paper, setPaper] = useState(PAPERS[0].value);
  return {typed, setTyped, title: typed.trim(), paper, setPaper};
};

export type PageChoices = ReturnType<typeof usePageChoices>;
