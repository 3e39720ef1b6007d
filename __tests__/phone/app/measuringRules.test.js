import {mkdirSync, rmSync} from 'node:fs';
import {
  editDraft,
  placeVertex,
  startMoving,
} from '../../../redux/actions/draft';
import {placeFix, recordWalk, takeFix} from '../../../redux/actions/draftGps';
import {
  dragHandle,
  dropHandle,
  takeTap,
} from '../../../redux/actions/draftTouches';
import {leaveMode} from '../../../redux/actions/leaveMode';
import {answerNotice} from '../../../redux/actions/notices';
import {
  editSavedMeasurement,
  saveDraft,
} from '../../../redux/actions/savedMeasurements';
import {
  selectDraft,
  selectHandles,
  selectOutline,
  selectSaveSuggestion,
} from '../../../redux/selectors/draft';
import {selectTool} from '../../../redux/selectors/mode';
import {editUndone, handleViewChanged} from '../../../redux/slices/draftSlice';
import {viewChanged} from '../../../redux/slices/mapSlice';
import {autosave} from '../../../redux/store/autosave';
import {createStore} from '../../../redux/store/createStore';
import {openAppDatabase} from '../../../services/device/sqlite';
import {clearDraft, switchType} from '../../../services/measure/edits';
import {migrate} from '../../../services/storage/schema';
import {settle} from '../device/support';
import {documentsFolder} from '../doubles/fs';

// A flat map on which a point is 0.00001°, about 1.1 m.
const at = (x, y) => [x / 1e5, y / 1e5];
const SQUARE = [at(0, 0), at(100, 0), at(100, 100), at(0, 100)];

let db, dispatch, getState;
const map = {
  positionAt: async point => at(...point),
  featuresAt: async () =>
    getState()
      .layers.items.filter(({id}) => id !== draft().layerId)
      .map(({id}) => ({layerId: id})),
};
const pressAt = (...point) => ({point, position: at(...point)});
const tap = (x, y) => dispatch(takeTap(map, pressAt(x, y)));
const draft = () => selectDraft(getState());
const positions = () => draft().rings[0].map(({position}) => position);
const draw = corners =>
  corners.forEach(position => dispatch(placeVertex({position})));
const fixAt = ([lon, lat], time = 0) => ({lon, lat, accuracyM: 4, time});

const saveField = async () => {
  dispatch(editDraft(switchType('area')));
  draw(SQUARE);
  await dispatch(saveDraft({name: 'Meadow', color: '#E8590C', layerId: null}));
  return getState().layers.items[0].id;
};

const leave = async label => {
  const leaving = dispatch(leaveMode());
  await settle();
  const [{id, action, options = [action]}] = getState().feedback.notices;
  dispatch(
    answerNotice(
      id,
      options.findIndex(option => option.label === label),
    ),
  );
  await leaving;
};

beforeEach(async () => {
  rmSync(documentsFolder, {recursive: true});
  mkdirSync(documentsFolder);
  db = await openAppDatabase({inMemory: false});
  await migrate(db);
  const store = createStore(db);
  autosave(store, db);
  ({dispatch, getState} = store);
  dispatch(viewChanged({tool: 'measure'}));
  dispatch(
    handleViewChanged({centre: [0, 0], metresPerPoint: 1.112, reach: 900}),
  );
});
afterEach(() => settle().then(db.close));

describe('taps and drags', () => {
  test("of a handle and a layer's corner, the nearer takes the tap", async () => {
    await saveField();
    draw([at(185, 0), at(185, 85), at(115, 100)]);
    await tap(103, 100);
    expect(positions().at(-1)).toEqual(at(100, 100));
    await tap(102, 101);
    expect(getState().draft.selection).toEqual({
      part: 'vertex',
      ring: 0,
      index: 3,
    });
  });

  test('and so with a midpoint', async () => {
    await saveField();
    draw([at(50, -15), at(150, -15)]);
    await tap(100, -4);
    expect(positions()).toEqual([at(50, -15), at(150, -15), at(100, 0)]);
  });

  test('a tap on its first point closes a line, and after Undo selects that point', async () => {
    draw(SQUARE);
    await tap(3, 3);
    expect(positions()).toEqual([...SQUARE, SQUARE[0]]);
    dispatch(editDraft(switchType('area')));
    expect(positions()).toEqual(SQUARE);
    dispatch(editUndone());
    dispatch(editUndone());
    await tap(3, 3);
    expect([positions(), getState().draft.selection.index]).toEqual([
      SQUARE,
      0,
    ]);
  });

  test("a corner moves off another layer's, and snaps to the next", async () => {
    await saveField();
    draw([at(100, 0), at(200, 0), at(100, 100)]);
    dispatch(startMoving({ring: 0, index: 0}));
    await tap(105, 0);
    const drag = async (x, y) => {
      const handle = selectHandles(getState()).find(({index}) => index === 2);
      await dispatch(dragHandle(handle, map, pressAt(x, y)));
      dispatch(dropHandle());
    };
    await drag(104, 100);
    expect(positions()).toEqual([at(105, 0), at(200, 0), at(104, 100)]);
    await drag(5, 95);
    expect(positions()[2]).toEqual(at(0, 100));
  });
});

describe('editing a saved measurement', () => {
  let id;
  beforeEach(async () => {
    id = await saveField();
    draw([at(500, 500)]);
    dispatch(editSavedMeasurement(id));
  });
  const savedCount = () => getState().layers.measurements[id].rings[0].length;

  test('leaving ends an unchanged edit, and brings back the earlier draft', async () => {
    await dispatch(leaveMode());
    expect([selectTool(getState()), draft().layerId, positions()]).toEqual([
      'browse',
      null,
      [at(500, 500)],
    ]);
  });

  test.each([
    ['Save changes', 'browse', 5, 1],
    ['Discard changes', 'browse', 4, 1],
    ['Keep editing', 'measure', 4, 5],
  ])('leaving a changed one asks: %s', async (answer, ...expected) => {
    await tap(-50, 50);
    await leave(answer);
    expect([selectTool(getState()), savedCount(), positions().length]).toEqual(
      expected,
    );
  });

  test('Clear keeps the name and Save over', () => {
    dispatch(editDraft(clearDraft));
    draw(SQUARE.slice(1));
    expect(selectSaveSuggestion(getState())).toMatchObject({
      name: 'Meadow',
      edited: {id},
    });
  });

  test('copies differ in name and colour', async () => {
    for (let copy = 0; copy < 2; copy++) {
      dispatch(editSavedMeasurement(id));
      const {name, color} = selectSaveSuggestion(getState());
      await dispatch(saveDraft({name, color, layerId: null}));
    }
    const {items} = getState().layers;
    expect(items.map(({name}) => name)).toEqual([
      'Meadow',
      'Meadow copy',
      'Meadow copy 2',
    ]);
    expect(new Set(items.map(({style}) => style.color)).size).toBe(3);
    expect(await db.all('SELECT * FROM features')).toEqual([]);
  });
});

describe('GPS', () => {
  test.each([
    [at(0.3, 99.8), 4],
    [at(1, -1), 1],
  ])('a fix at %j counts as corner %i', (position, corner) => {
    dispatch(editDraft(switchType('area')));
    [...SQUARE, position].forEach(place => dispatch(placeFix(fixAt(place))));
    expect(positions()).toEqual(SQUARE);
    expect(getState().feedback.toast.text).toContain(`point ${corner}`);
    expect(selectOutline(getState()).areaMarginM2).toBeGreaterThan(0);
  });

  const walk = async (from, to) => {
    for (let second = from; second < to; second++) {
      dispatch(takeFix(fixAt(at(1.3 * second, 0), 1000 * second)));
    }
    await settle();
    await db.all('SELECT 1');
    await settle();
  };

  test('a minute of a walk stores no more after three hours than at first', async () => {
    const write = jest.spyOn(db, 'write');
    const written = async from => {
      write.mockClear();
      await walk(from, from + 60);
      return JSON.stringify(write.mock.calls).length;
    };
    dispatch(recordWalk());
    const early = await written(0);
    await walk(60, 10_800);
    expect(early).toBeGreaterThan(1000);
    expect(await written(10_800)).toBeLessThan(1.5 * early);
  });

  test('a walk pauses if the next fix comes an hour later, or Measure is left', async () => {
    dispatch(recordWalk());
    await walk(0, 60);
    await walk(3660, 3670);
    expect(getState().walk.phase).toBe('paused');
    expect(positions().at(-1)[0]).toBeLessThan(at(80, 0)[0]);
    dispatch(answerNotice(getState().feedback.notices[0].id, 0));
    dispatch(recordWalk());
    await leave('Pause and leave');
    expect([getState().walk.phase, selectTool(getState())]).toEqual([
      'paused',
      'browse',
    ]);
  });
});
