import {fireEvent, screen} from '@testing-library/react-native';
import {getBottomClearance, showKeyboard} from '../../test/keyboard';
import {buildMemo} from '../../test/recordBuilders';
import {pressButton, renderWithItems} from '../../test/renderWithItems';

beforeAll(() => jest.useFakeTimers());

const renderMemoEditor = async (options = {}) => {
  const result = await renderWithItems({
    items: [buildMemo({text: 'Gate code 12'})],
    ...options,
  });
  fireEvent.press(screen.getByRole('tab', {name: 'Saved'}));
  await pressButton('Gate code 12');
  return result;
};

const typeText = text =>
  fireEvent.changeText(screen.getByLabelText('Memo text'), text);

test('returns to the list with the saved text', async () => {
  await renderMemoEditor();

  typeText('Gate code 34');
  await pressButton('Save memo');

  expect(
    await screen.findByRole('button', {name: 'Gate code 34'}),
  ).toBeOnTheScreen();
});

test('cannot save an emptied memo', async () => {
  await renderMemoEditor();

  typeText(' ');

  expect(screen.getByRole('button', {name: 'Save memo'})).toBeDisabled();
});

test('keeps unsaved text when the user chooses to keep editing', async () => {
  await renderMemoEditor();
  typeText('Gate code 34');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByDisplayValue('Gate code 34')).toBeOnTheScreen();
});

test('returns to the list with the stored text after a discard', async () => {
  await renderMemoEditor();
  typeText('Gate code 34');

  await pressButton('Back');
  await pressButton('Discard');

  expect(
    await screen.findByRole('button', {name: 'Gate code 12'}),
  ).toBeOnTheScreen();
});

test('keeps the text and shows the failure when the write fails', async () => {
  const {services} = await renderMemoEditor();
  jest
    .spyOn(services.storage, 'setItem')
    .mockRejectedValue(new Error('disk full'));

  typeText('Gate code 34');
  await pressButton('Save memo');

  expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Gate code 34')).toBeOnTheScreen();
});

test('guides to the memo in AR View', async () => {
  const {store} = await renderMemoEditor();

  await pressButton('Guide me there');

  expect(screen.getByRole('tab', {name: 'Camera'})).toBeSelected();
  expect(store.getState().ar.destination).toMatchObject({
    kind: 'memo',
    text: 'Gate code 12',
  });
});

test.each([
  ['Keep editing', null],
  ['Discard', expect.objectContaining({text: 'Gate code 12'})],
])(
  'with unsaved text, sets the destination only for a discard: %s',
  async (choice, expectedDestination) => {
    const {store} = await renderMemoEditor();
    typeText('Gate code 34');

    await pressButton('Guide me there');
    await pressButton(choice);

    expect(store.getState().ar.destination).toEqual(expectedDestination);
  },
);

test('ends its scroll view above the keyboard', async () => {
  await renderMemoEditor();
  const saveButton = screen.getByRole('button', {name: 'Save memo'});
  const initialClearance = getBottomClearance(saveButton);

  await showKeyboard(336);

  expect(getBottomClearance(saveButton)).toBe(initialClearance + 336);
});

test('in free mode, shows the text and opens the Paywall for editing', async () => {
  await renderMemoEditor({isFreeMode: true});
  expect(screen.getByText('Gate code 12')).toBeOnTheScreen();

  await pressButton('Edit memo');

  expect(await screen.findByText('Doorplate Pro')).toBeOnTheScreen();
});
