import {createRoot} from 'react-dom/client';
import {installPoseControls} from '../simulator/poseControls';
import SimulatorPanel from './SimulatorPanel';

const NOTICE_DURATION_MS = 5000;

const notice = document.getElementById('system-notice')!;

window.addEventListener('message', ({data}) => {
  if (data?.systemNotice) {
    notice.textContent = data.systemNotice;
    notice.animate({visibility: ['visible', 'visible']}, NOTICE_DURATION_MS);
  }
});

installPoseControls();

createRoot(document.getElementById('panel')!).render(<SimulatorPanel />);
