import {fireEvent, screen} from '@testing-library/react-native';
import {renderApp} from './test/renderApp';

test('opens on the Camera tab', async () => {
  await renderApp();

  expect(screen.getByRole('tab', {name: 'Camera'})).toBeSelected();
});

test('shows the screen of a pressed tab', async () => {
  await renderApp();

  fireEvent.press(screen.getByRole('tab', {name: 'Settings'}));

  expect(
    await screen.findByRole('heading', {name: 'Settings'}),
  ).toBeOnTheScreen();
});
