import {createRoot} from 'react-dom/client';
import {BackHandler} from 'react-native';
import App from '../App';
import {installAppVisibility} from './simulator/appVisibility';
import {deviceOutput} from './simulator/deviceOutput';
import {installPoseControls} from './simulator/poseControls';
import {applySeed} from './simulator/seed';
import {simulator, updateSimulator} from './simulator/simulator';
import {installTextScaling} from './simulator/textScaling';
import {installTouchEmulation} from './simulator/touchEmulation';
import {createStandInServices} from './standIns/createStandInServices';
import {database} from './standIns/storage';
import {followPosition} from './street/nearbyStreet';

// A browser has no Android back button, and react-native-web logs an error for each listener.
BackHandler.addEventListener = () => ({remove: () => {}});

// React's development build records each render, and the browser keeps every entry.
setInterval(() => performance.clearMeasures(), 10_000);

await applySeed();
followPosition();
installAppVisibility();
installPoseControls();
installTextScaling();
installTouchEmulation();

Object.assign(window, {
  testHooks: {simulator, updateSimulator, deviceOutput, database},
});

createRoot(document.getElementById('root')!).render(
  <App services={createStandInServices()} />,
);
