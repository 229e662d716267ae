import {brandColors} from '../../assets/colors/colors';
import type {Notice} from '../Reusable/NoticeCard';
import NoticeOverlay from '../Reusable/NoticeOverlay';

const LaunchNotice = (notice: Notice) => (
  <NoticeOverlay {...notice} backgroundColor={brandColors.plate} />
);

export default LaunchNotice;
