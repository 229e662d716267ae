import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import App from './App';
import {createFakeServices} from './test/fakes/fakeServices';
import {renderApp} from './test/renderApp';
import {advanceTime, pressButton} from './test/renderLaunched';

beforeAll(() => jest.useFakeTimers());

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

test("Android's back button returns from the permissions screen to Welcome", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  render(<App services={createFakeServices()} />);
  await advanceTime(0);
  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Next');
  await screen.findByRole('heading', {name: 'Before you start'});
  const [, handleBackPress] = addListener.mock.lastCall;

  await act(async () => handleBackPress());

  expect(screen.getByRole('heading')).toHaveTextContent(/for 30 days/);
});
