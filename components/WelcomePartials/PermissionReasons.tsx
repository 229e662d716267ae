import CameraIcon from 'lucide-static/icons/camera.svg';
import MapPinIcon from 'lucide-static/icons/map-pin.svg';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {brandColors} from '../../assets/colors/colors';
import {radii} from '../../assets/tokens';
import {useIsLargeText} from '../../context/useFontScale';
import AppText from '../Reusable/AppText';
import Icon from '../Reusable/Icon';

const REASONS = [
  {name: 'camera', icon: CameraIcon},
  {name: 'location', icon: MapPinIcon},
] as const;

const PermissionReasons = () => {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();

  return REASONS.map(({name, icon}) => (
    <View key={name} style={styles.reason}>
      {!isLargeText && (
        <View style={styles.icon}>
          <Icon source={icon} color={brandColors.onHeader} />
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant="heading" color={brandColors.onHeader}>
          {t(`welcome.permissions.${name}.title`)}
        </AppText>
        <AppText variant="small" color={brandColors.onHeader}>
          {t(`welcome.permissions.${name}.reason`)}
        </AppText>
      </View>
    </View>
  ));
};

const styles = StyleSheet.create({
  reason: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 14,
    marginTop: 4,
  },
  icon: {
    padding: 11,
    borderRadius: radii.button,
    backgroundColor: brandColors.onHeaderTint,
  },
  texts: {flex: 1, gap: 2},
});

export default PermissionReasons;
