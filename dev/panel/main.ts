import {installPoseControls} from '../simulator/poseControls';
import {createPanel} from './createPanel';

const NOTICE_DURATION_MS = 5000;

const notice = document.getElementById('system-notice')!;

window.addEventListener('message', ({data}) => {
  if (data?.systemNotice) {
    notice.textContent = data.systemNotice;
    notice.animate({visibility: ['visible', 'visible']}, NOTICE_DURATION_MS);
  }
});

installPoseControls();
createPanel(document.getElementById('controls')!);
