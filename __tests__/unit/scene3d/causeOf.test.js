import {causeOf} from '../../../web/scene3d/causeOf';

const OWN = 'http://127.0.0.1:4100';

test.each([
  ['a browser', `blob:${OWN}/a8cefcdc`],
  ['a phone', `${OWN}/secret/files/layers/1/model.glb`],
])("on %s, a fault does not show the app's own address", (_, address) => {
  const message = `Failed to load model: ${address}\nFailed to load glTF`;
  expect(causeOf({message}, OWN)).toBe('Failed to load glTF');
});

test("a server's address is shown", () => {
  const first = 'Failed to load model: http://127.0.0.1:41001/a.glb';
  expect(causeOf({message: `${first}\nStatus 503`}, OWN)).toBe(first);
});
