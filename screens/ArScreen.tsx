import {StyleSheet, View} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {cameraColors} from '../assets/colors/colors';
import {TAB_BAR_HEIGHT} from '../assets/tokens';
import ArView from '../components/ArPartials/ArView';
import CameraPermissionNotice from '../components/PermissionPartials/CameraPermissionNotice';
import {useStoreSelector} from '../redux/hooks/storeHooks';

const ArScreen = () => {
  const {width, height} = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const isCameraAllowed = useStoreSelector(
    state => state.permissions.camera === 'granted',
  );

  return (
    <View style={styles.screen}>
      {isCameraAllowed ? (
        <ArView
          width={width}
          height={height - TAB_BAR_HEIGHT - insets.bottom}
        />
      ) : (
        <CameraPermissionNotice />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: cameraColors.background,
  },
});

export default ArScreen;
