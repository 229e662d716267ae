import BatteryIcon from 'lucide-static/icons/battery-medium.svg';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {cameraColors} from '../../assets/colors/colors';
import {SCREEN_MARGIN} from '../../assets/tokens';
import AppText from '../Reusable/AppText';
import IconBadge from '../Reusable/IconBadge';

const PausedNotice = () => {
  const {t} = useTranslation();

  return (
    <ScrollView style={styles.notice} contentContainerStyle={styles.content}>
      <IconBadge icon={BatteryIcon} size={72} />
      <AppText role="heading" variant="title" isCentered>
        {t('camera.paused.title')}
      </AppText>
      <AppText isMuted isCentered>
        {t('camera.paused.message')}
      </AppText>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    inset: 0,
    backgroundColor: cameraColors.background,
  },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 60,
  },
});

export default PausedNotice;
