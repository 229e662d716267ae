import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import {
  requestCameraPermission,
  requestLocationPermission,
} from '../../redux/actions/permissionActions';
import {useStoreDispatch} from '../../redux/hooks/storeHooks';
import {completeWelcome} from '../../redux/slices/launchSlice';
import {useAnnouncement} from '../../utils/useAnnouncement';
import PermissionReasons from './PermissionReasons';
import PermissionsIllustration from './PermissionsIllustration';
import {useWelcomeLayout} from './useWelcomeLayout';
import WelcomeBackdrop from './WelcomeBackdrop';
import WelcomeFooter from './WelcomeFooter';
import WelcomePage from './WelcomePage';

/** Explains both permissions and shows their prompts. Any answer completes Welcome. */
const PermissionsStep = () => {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  const layout = useWelcomeLayout();
  const pagePosition = useSharedValue(0);
  const [isRequesting, setIsRequesting] = useState(false);
  const title = t('welcome.permissions.title');
  useAnnouncement(title);

  const requestPermissions = async () => {
    setIsRequesting(true);
    await dispatch(requestCameraPermission());
    await dispatch(requestLocationPermission());
    dispatch(completeWelcome());
  };

  return (
    <>
      <WelcomeBackdrop {...layout} pagePosition={pagePosition} />
      <View style={styles.pageArea}>
        <WelcomePage
          {...layout}
          illustration={PermissionsIllustration}
          title={title}>
          <PermissionReasons />
        </WelcomePage>
      </View>
      <WelcomeFooter
        buttonLabel={t('welcome.permissions.continue')}
        isBusy={isRequesting}
        onPress={requestPermissions}
      />
    </>
  );
};

const styles = StyleSheet.create({pageArea: {flex: 1, flexDirection: 'row'}});

export default PermissionsStep;
