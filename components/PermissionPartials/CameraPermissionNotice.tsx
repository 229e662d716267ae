import CameraOffIcon from 'lucide-static/icons/camera-off.svg';
import {useTranslation} from 'react-i18next';
import {cameraColors} from '../../assets/colors/colors';
import {useServices} from '../../context/ServicesContext';
import {requestCameraPermission} from '../../redux/actions/permissionActions';
import {useStoreDispatch, useStoreSelector} from '../../redux/hooks/storeHooks';
import NoticeOverlay from '../Reusable/NoticeOverlay';
import {showSystemSettingsError} from './showSystemSettingsError';

/** Replaces AR View while the camera permission is not granted. */
const CameraPermissionNotice = () => {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  const {permissions} = useServices();
  const isBlocked = useStoreSelector(
    state => state.permissions.camera === 'blocked',
  );

  const resolution = isBlocked
    ? {
        message: t('permissions.camera.blocked'),
        actionLabel: t('permissions.openSettings'),
        onAction: () =>
          permissions.openAppSettings().catch(showSystemSettingsError),
      }
    : {
        message: t('permissions.camera.denied'),
        actionLabel: t('permissions.camera.allow'),
        onAction: () => dispatch(requestCameraPermission()),
      };

  return (
    <NoticeOverlay
      icon={CameraOffIcon}
      title={t('permissions.camera.title')}
      backgroundColor={cameraColors.background}
      {...resolution}
    />
  );
};

export default CameraPermissionNotice;
