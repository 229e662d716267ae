import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler, processColor} from 'react-native';
import {Modalize} from 'react-native-modalize';
import {ORIGIN} from '../../test/builders';
import {getBottomClearance, showKeyboard} from '../../test/keyboard';
import {renderSheet} from '../../test/renderWithItems';

beforeAll(() => jest.useFakeTimers());

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

/** Android calls the most recent listener first. */
const pressBackButton = () =>
  act(async () => addBackListener.mock.lastCall[1]());

const renderMemoSheet = () =>
  renderSheet({kind: 'memo', origin: ORIGIN, headingDeg: 0});

test('keeps its content above the keyboard', async () => {
  await renderMemoSheet();

  await showKeyboard(336);

  expect(getBottomClearance(screen.getByRole('adjustable'))).toBe(336);
});

test('gives a clear backdrop a colour, without which Android passes gestures through it', async () => {
  await renderMemoSheet();

  const {overlayStyle} = screen.UNSAFE_getByType(Modalize).props;

  expect(processColor(overlayStyle.backgroundColor)).toBeGreaterThan(0);
});

test('closes on the back button', async () => {
  const {store} = await renderMemoSheet();

  await pressBackButton();

  expect(store.getState().sheet.isOpen).toBe(false);
});

test('asks on the back button when text was typed after it opened', async () => {
  await renderMemoSheet();
  fireEvent.changeText(screen.getByLabelText('Memo text'), 'Gate code 12');

  await pressBackButton();

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
