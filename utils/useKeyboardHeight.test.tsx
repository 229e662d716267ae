import {renderHook} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {hideKeyboard, showKeyboard} from '../test/keyboard';
import {useKeyboardHeight} from './useKeyboardHeight';

const renderKeyboardHeight = platform => {
  jest.replaceProperty(Platform, 'OS', platform);
  return renderHook(useKeyboardHeight, {
    wrapper: ({children}) => (
      <SafeAreaInsetsContext value={{top: 0, right: 0, bottom: 48, left: 0}}>
        {children}
      </SafeAreaInsetsContext>
    ),
  });
};

test.each([
  ['ios', 300],
  ['android', 348],
])(
  'on %s, a 300 dp keyboard with a 48 dp bottom inset covers %d dp',
  async (platform, expectedHeight) => {
    const {result} = renderKeyboardHeight(platform);

    await showKeyboard(300);

    expect(result.current).toBe(expectedHeight);
  },
);

test.each(['ios', 'android'])(
  'on %s, a closed keyboard covers 0 dp',
  async platform => {
    const {result} = renderKeyboardHeight(platform);
    await showKeyboard(300);

    await hideKeyboard();

    expect(result.current).toBe(0);
  },
);
