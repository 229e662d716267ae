import {render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import Toast from 'react-native-toast-message';
import {showKeyboard} from '../../test/keyboard';
import ToastHost from './ToastHost';

test('offsets the toast above the keyboard on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(<ToastHost />);

  await showKeyboard(300);

  expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBe(312);
});
