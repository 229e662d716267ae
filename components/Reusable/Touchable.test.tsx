import {render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import Touchable, {InsideSheetContext} from './Touchable';

test('gives the native button its name and state inside a sheet on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  render(
    <InsideSheetContext value>
      <Touchable
        role="radio"
        aria-label="Dark"
        aria-checked
        onPress={jest.fn()}
      />
    </InsideSheetContext>,
  );

  expect((await screen.findByRole('radio')).props).toMatchObject({
    accessibilityLabel: 'Dark',
    accessibilityState: {checked: true},
  });
});
