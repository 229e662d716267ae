import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {getBearingDeg, getDistanceM} from '../../domain/geo/geodesy';
import {selectAllMemos} from '../../redux/slices/memosSlice';
import {ORIGIN} from '../../test/builders';
import {pressButton, renderSheet} from '../../test/renderWithItems';

beforeAll(() => jest.useFakeTimers());

const renderWithText = async text => {
  const result = await renderSheet({
    kind: 'memo',
    origin: ORIGIN,
    headingDeg: 90,
  });
  fireEvent.changeText(screen.getByLabelText('Memo text'), text);
  return result;
};

const decrementDistance = () =>
  fireEvent(
    screen.getByRole('adjustable', {name: 'Distance ahead'}),
    'accessibilityAction',
    {
      nativeEvent: {actionName: 'decrement'},
    },
  );

test('places the memo along the heading, at the chosen distance', async () => {
  const {store} = await renderWithText('Gate code 12');

  decrementDistance();
  await pressButton('Save');

  const [memo] = selectAllMemos(store.getState());
  expect(getDistanceM(ORIGIN, memo)).toBeCloseTo(9);
  expect(getBearingDeg(ORIGIN, memo)).toBeCloseTo(90);
});

test('previews the bubble as the text and the distance change', async () => {
  const {store} = await renderWithText('Gate');

  decrementDistance();

  const {memoPreview} = store.getState().ar;
  expect(memoPreview.text).toBe('Gate');
  expect(getDistanceM(ORIGIN, memoPreview)).toBeCloseTo(9);
});

test.each([
  ['blank text', 0, ' \n\u3000'],
  ['500 emoji', 1, '🔑'.repeat(500)],
  ['501 letters', 0, 'a'.repeat(501)],
])('saving %s creates %d memos', async (_name, memoCount, text) => {
  const {store} = await renderWithText(text);

  await pressButton('Save');

  expect(selectAllMemos(store.getState())).toHaveLength(memoCount);
});

test('creates one memo for a double tap', async () => {
  const {store} = await renderWithText('Gate code 12');
  const button = screen.getByRole('button', {name: 'Save'});

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(selectAllMemos(store.getState())).toHaveLength(1);
});

test('keeps the text and shows the failure when the write fails', async () => {
  const {services} = await renderWithText('Gate code 12');
  jest
    .spyOn(services.storage, 'setItem')
    .mockRejectedValue(new Error('disk full'));

  await pressButton('Save');

  expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Gate code 12')).toBeOnTheScreen();
});

test('asks before closing with unsaved text', async () => {
  const {store} = await renderWithText('Gate code 12');

  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  expect(store.getState().sheet.isOpen).toBe(true);
});

test('removes the preview when the text is discarded', async () => {
  const {store} = await renderWithText('Gate code 12');

  await pressButton('Close');
  await pressButton('Discard');

  await waitFor(() => expect(store.getState().ar.memoPreview).toBeNull());
});
