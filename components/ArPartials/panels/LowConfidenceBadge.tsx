import WarningIcon from 'lucide-static/icons/triangle-alert.svg';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {cameraColors} from '../../../assets/colors/colors';
import AppText from '../../Reusable/AppText';
import Icon from '../../Reusable/Icon';

type LowConfidenceBadgeProps = {hasCaption: boolean};

const LowConfidenceBadge = ({hasCaption}: LowConfidenceBadgeProps) => {
  const {t} = useTranslation();
  const caption = t('camera.target.lowConfidence');
  const color = cameraColors.warning;

  return (
    <View accessible role="img" aria-label={caption} style={styles.badge}>
      <Icon source={WarningIcon} size={hasCaption ? 14 : 22} color={color} />
      {hasCaption && (
        <AppText variant="captionStrong" color={color}>
          {caption}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {flexDirection: 'row', alignItems: 'center', gap: 5},
});

export default LowConfidenceBadge;
