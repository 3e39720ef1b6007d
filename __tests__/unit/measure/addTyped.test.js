import {addTyped} from '../../../services/measure/addTyped';
import * as edits from '../../../services/measure/edits';
import {replay} from '../../../services/measure/history';
import {measureShape} from '../../../services/measure/outline';
import {readTyped} from '../../../services/measure/typed/readTyped';
import {measurementCsv} from '../../../services/download/measurementFiles';
import {areaPlot} from '../plots/plots';
import {box, change, expectArea} from './shapes';

const RING = '0, 0\n0, 1\n1, 1\n1, 0\n0, 0';
const DEED = "N45°30'E 660 ft\nS44°30'E 330\nS45°30'W 660\nN44°30'W 329.5";
const typing = text => addTyped(readTyped(text, [11, 48]));
const after = (...changes) => changes.reduce(change, replay([], 0)).draft;

test('a ring that ends at its first point has four points as an area, and closes a line', () => {
  expect(after(edits.switchType('area'), typing(RING)).rings[0]).toHaveLength(
    4,
  );
  expect(after(typing(RING)).rings[0]).toHaveLength(5);
  expect(after(typing(RING), edits.switchType('area')).rings[0]).toHaveLength(
    4,
  );
  expect(
    after(edits.switchType('area'), typing('0, 0\n0, 1'), typing('1, 1\n0, 0'))
      .rings[0],
  ).toHaveLength(3);
});

test('a deed is an area, and keeps its misclosure until its outline changes', () => {
  const draft = after(typing(DEED), edits.startCutOut);
  expect([draft.type, draft.rings[0].length]).toEqual(['area', 4]);
  expect(draft.closure.misclosureM).toBeCloseTo(0.1524, 4);
  expect(
    after(typing(DEED), edits.deleteVertex({ring: 0, index: 1})).closure,
  ).toBeNull();
});

test("the app's own CSV gives back the field and its pond", () => {
  const field = areaPlot(
    'Field',
    box(11, 48, 11.01, 48.01),
    box(11.004, 48.004, 11.006, 48.006),
  );
  expectArea(
    measureShape(after(typing(measurementCsv([field])))).areaM2,
    827256.0 - 33090.2,
  );
});
