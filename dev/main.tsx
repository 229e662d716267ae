import {createRoot} from 'react-dom/client';
import App from '../App';
import {installTestHooks} from './simulator/testHooks';
import {installTextScaling} from './simulator/textScaling';
import {createStandInServices} from './standIns/createStandInServices';

await installTestHooks();
installTextScaling();

createRoot(document.getElementById('root')!).render(
  <App services={createStandInServices()} />,
);
