import NoLocationIcon from 'lucide-static/icons/locate-off.svg';
import LocateIcon from 'lucide-static/icons/locate.svg';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext';
import {showSystemSettingsError} from '../PermissionPartials/showSystemSettingsError';
import {useLocationProblem} from '../PermissionPartials/useLocationProblem';
import NoticeOverlay from '../Reusable/NoticeOverlay';

/** Covers a map that has nothing to show until the position is known. */
const NoLocationNotice = () => {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const problem = useLocationProblem();

  return problem ? (
    <NoticeOverlay
      backgroundColor="transparent"
      icon={NoLocationIcon}
      title={t('map.noLocation.problemTitle')}
      message={problem.message}
      actionLabel={problem.actionLabel}
      onAction={problem.resolve}
    />
  ) : (
    <NoticeOverlay
      backgroundColor="transparent"
      icon={LocateIcon}
      title={t('map.notice.locating')}
      message={t('map.noLocation.waitingMessage')}
      actionLabel={t('map.noLocation.openSettings')}
      onAction={() =>
        permissions.openLocationSettings().catch(showSystemSettingsError)
      }
    />
  );
};

export default NoLocationNotice;
