import {formatMoment, windowAt} from '../../../services/time/steps';

test.each([
  [
    'hour',
    '2020-02-29T23:59Z',
    '2020-02-29T23:00Z',
    '2020-03-01',
    '2020-02-29 23:00 UTC',
  ],
  ['day', '1969-12-31T12:00Z', '1969-12-31', '1970-01-01', '1969-12-31'],
  ['month', '1900-12-15', '1900-12-01', '1901-01-01', '1900-12'],
  ['year', '0079-08-24', '0079-01-01', '0080-01-01', '0079'],
])('the %s around %s', (step, moment, start, end, label) => {
  expect(windowAt(Date.parse(moment), step)).toEqual(
    [start, end].map(Date.parse),
  );
  expect(formatMoment(Date.parse(moment), step)).toBe(label);
});
