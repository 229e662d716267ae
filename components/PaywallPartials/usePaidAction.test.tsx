import {act, fireEvent, screen} from '@testing-library/react-native';
import {DAY_MS} from '../../domain/durations';
import {openSheet} from '../../redux/slices/sheetSlice';
import {
  advanceTime,
  createTrialStorage,
  renderLaunched,
} from '../../test/renderLaunched';
import Button from '../Reusable/Button';
import {usePaidAction} from './usePaidAction';

beforeAll(() => jest.useFakeTimers());

const PaidButton = ({action}) => {
  const runPaidAction = usePaidAction();
  return <Button label="Bookmark" onPress={() => runPaidAction(action)} />;
};

const renderInLastTrialMillisecond = async () => {
  const action = jest.fn();
  const storage = createTrialStorage(30 * DAY_MS - 1);
  return {
    action,
    ...(await renderLaunched(<PaidButton action={action} />, {storage})),
  };
};

test('runs the action in the last millisecond of the trial', async () => {
  const {action, navigation} = await renderInLastTrialMillisecond();

  fireEvent.press(screen.getByRole('button'));

  expect(action).toHaveBeenCalledTimes(1);
  expect(navigation.navigate).not.toHaveBeenCalled();
});

test('opens the Paywall instead one millisecond later', async () => {
  const {action, navigation} = await renderInLastTrialMillisecond();
  await advanceTime(1);

  fireEvent.press(screen.getByRole('button'));

  expect(action).not.toHaveBeenCalled();
  expect(navigation.navigate).toHaveBeenCalledWith('Paywall');
});

test('closes the sheet that would cover the Paywall', async () => {
  const {store} = await renderInLastTrialMillisecond();
  await advanceTime(1);
  act(() => store.dispatch(openSheet({kind: 'find', headingDeg: null})));

  fireEvent.press(screen.getByRole('button'));

  expect(store.getState().sheet.isOpen).toBe(false);
});
