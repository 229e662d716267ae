import {fireEvent, screen} from '@testing-library/react-native';
import {createMemoryStorage} from '../test/fakes/memoryStorage';
import {pressButton, renderLaunched} from '../test/renderLaunched';
import WelcomeScreen from './WelcomeScreen';

/** The frame of react-native-safe-area-context's Jest mock. */
const PAGE_WIDTH = 320;

beforeAll(() => jest.useFakeTimers());

const renderWelcome = () =>
  renderLaunched(<WelcomeScreen />, {storage: createMemoryStorage()});

const scrollToPosition = pagePosition =>
  fireEvent.scroll(screen.getByRole('heading'), {
    nativeEvent: {contentOffset: {x: pagePosition * PAGE_WIDTH}},
  });

test('a swipe shows the next page', async () => {
  await renderWelcome();

  scrollToPosition(1);

  expect(screen.getByRole('heading')).toHaveTextContent(/a house or two/);
  expect(screen.getByLabelText('Page 2 of 3')).toBeOnTheScreen();
});

test('two quick presses of Next advance two pages', async () => {
  await renderWelcome();

  await pressButton('Next');
  scrollToPosition(0.2);
  await pressButton('Next');

  expect(screen.getByRole('heading')).toHaveTextContent(/for 30 days/);
});

test('Next on the last page opens the permissions screen', async () => {
  const {navigation} = await renderWelcome();
  scrollToPosition(2);

  await pressButton('Next');

  expect(navigation.navigate).toHaveBeenCalledWith('Permissions');
});
