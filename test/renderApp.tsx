import {render, screen} from '@testing-library/react-native';
import App from '../App';
import type {Services} from '../services/interfaces/services';
import {createFakeServices} from './fakes/fakeServices';
import {createMemoryStorage} from './fakes/memoryStorage';
import {buildReturningUserRows} from './returningUser';

/** Renders the whole app for a user on the first day of the trial, and waits for the tabs. */
export const renderApp = async (overrides: Partial<Services> = {}) => {
  const services = createFakeServices({
    storage: createMemoryStorage(buildReturningUserRows(Date.now())),
    ...overrides,
  });
  render(<App services={services} />);
  await screen.findByRole('tab', {selected: true});
  return services;
};
