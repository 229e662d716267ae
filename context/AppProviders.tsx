import type {ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import type {AppStore} from '../redux/store/createStore';
import type {AppServices} from '../services/createAppServices';
import {i18n} from '../utils/i18n';
import {ServicesContext} from './ServicesContext';
import ThemeProvider from './ThemeProvider';

type AppProvidersProps = {
  services: AppServices;
  store: AppStore;
  children: ReactNode;
};

const AppProviders = ({services, store, children}: AppProvidersProps) => (
  <GestureHandlerRootView>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ServicesContext value={services}>
        <Provider store={store}>
          <I18nextProvider i18n={i18n}>
            <ThemeProvider>{children}</ThemeProvider>
          </I18nextProvider>
        </Provider>
      </ServicesContext>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default AppProviders;
