import {act, render, screen} from '@testing-library/react-native';
import AppSlider from '../../../components/common/AppSlider';

const native = () => screen.UNSAFE_getByType('RNCSlider').props;
const send = (event, value) =>
  act(() => native()[`onRNCSlider${event}`]({nativeEvent: {value}}));

const mount = props =>
  render(<AppSlider label="Opacity" maximumValue={100} step={5} {...props} />);

test('the label goes by the name that a native view reads', () => {
  mount();
  expect(native().accessibilityLabel).toBe('Opacity');
});

test("a drag completes once, and a screen reader's change at once", () => {
  const onSlidingComplete = jest.fn();
  mount({onSlidingComplete});
  send('SlidingStart', 0);
  send('ValueChange', 20);
  send('SlidingComplete', 40);
  send('ValueChange', 45);
  expect(onSlidingComplete.mock.calls).toEqual([[40], [45]]);
});

test.each([
  [0, 1],
  [8760, 1],
  [876_000, 88],
])('a range of %d hours has a step of %d', (maximumValue, step) => {
  mount({maximumValue, step: 1});
  expect(native().step).toBe(step);
});
