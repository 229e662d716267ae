import {act, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {getBottomClearance, showKeyboard} from '../../test/keyboard';
import {showToast} from '../../utils/toast';
import {toastClearance} from '../../utils/toastClearance';
import ToastHost from './ToastHost';

beforeAll(() => jest.useFakeTimers());

const renderToast = () => {
  render(<ToastHost />);
  act(() => showToast({kind: 'success', message: 'Note saved'}));
  return screen.getByText('Note saved');
};

test.each(['ios', 'android'])(
  'keeps a toast 12 dp above the keyboard on %s',
  async platform => {
    jest.replaceProperty(Platform, 'OS', platform);
    const toast = renderToast();

    await showKeyboard(300);

    expect(getBottomClearance(toast)).toBe(312);
  },
);

test('raises a visible toast when controls appear above the 56 dp tab bar', () => {
  const toast = renderToast();

  act(() => toastClearance.setValue(140));

  expect(getBottomClearance(toast)).toBe(196);
});
