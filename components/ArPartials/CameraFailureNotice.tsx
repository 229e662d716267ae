import CameraOffIcon from 'lucide-static/icons/camera-off.svg';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {cameraColors} from '../../assets/colors/colors';
import {useIsLargeText} from '../../context/useFontScale';
import AppText from '../Reusable/AppText';
import IconBadge from '../Reusable/IconBadge';

/** Covers the black or frozen picture. The banner gives the cause, and with large text needs this space. */
const CameraFailureNotice = () => {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.notice}>
      {!isLargeText && (
        <View style={styles.content}>
          <IconBadge icon={CameraOffIcon} size={72} />
          <AppText variant="title" isCentered>
            {t('camera.unavailable')}
          </AppText>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    backgroundColor: cameraColors.background,
  },
  content: {alignItems: 'center', gap: 12, marginTop: 72},
});

export default CameraFailureNotice;
