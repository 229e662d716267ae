import {useState} from 'react';
import {StatusBar} from 'react-native';
import LaunchGate from './components/LaunchPartials/LaunchGate';
import ToastHost from './components/Reusable/ToastHost';
import AppProviders from './context/AppProviders';
import RootNavigator from './navigation/RootNavigator';
import {createStore} from './redux/store/createStore';
import {createAppServices} from './services/createAppServices';
import type {Services} from './services/interfaces/services';

type AppProps = {services: Services};

const App = ({services}: AppProps) => {
  const [appServices] = useState(() => createAppServices(services));
  const [store] = useState(() => createStore(appServices));

  return (
    <AppProviders services={appServices} store={store}>
      <StatusBar barStyle="light-content" />
      <LaunchGate>
        <RootNavigator />
      </LaunchGate>
      <ToastHost />
    </AppProviders>
  );
};

export default App;
