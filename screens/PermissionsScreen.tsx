import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import PermissionReasons from '../components/WelcomePartials/PermissionReasons';
import PermissionsIllustration from '../components/WelcomePartials/PermissionsIllustration';
import {useWelcomeLayout} from '../components/WelcomePartials/useWelcomeLayout';
import WelcomeBackdrop from '../components/WelcomePartials/WelcomeBackdrop';
import WelcomeFooter from '../components/WelcomePartials/WelcomeFooter';
import WelcomePage from '../components/WelcomePartials/WelcomePage';
import {
  requestCameraPermission,
  requestLocationPermission,
} from '../redux/actions/permissionActions';
import {useStoreDispatch} from '../redux/hooks/storeHooks';
import {completeWelcome} from '../redux/slices/launchSlice';
import {useAnnouncement} from '../utils/useAnnouncement';

/** Explains both permissions and shows their prompts. Any answer completes Welcome. */
const PermissionsScreen = () => {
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

export default PermissionsScreen;
