import MeasuredIcon from 'lucide-static/icons/ruler.svg';
import ManualIcon from 'lucide-static/icons/sliders-horizontal.svg';
import EstimatedIcon from 'lucide-static/icons/triangle-right.svg';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {cameraColors} from '../../../assets/colors/colors';
import {radii} from '../../../assets/tokens';
import {useIsLargeText} from '../../../context/useFontScale';
import type {RangeMethod} from '../../../models/target';
import AppText from '../../Reusable/AppText';
import Icon from '../../Reusable/Icon';

const {accent, onAccent, accentTint, text} = cameraColors;

const APPEARANCES = {
  measured: {icon: MeasuredIcon, backgroundColor: accent, color: onAccent},
  estimated: {icon: EstimatedIcon, backgroundColor: accentTint, color: text},
  manual: {icon: ManualIcon, backgroundColor: text, color: onAccent},
};

type RangeBadgeProps = {method: RangeMethod};

const RangeBadge = ({method}: RangeBadgeProps) => {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const {icon, backgroundColor, color} = APPEARANCES[method];
  const label = t(`common.rangeMethod.${method}`);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.badge, {backgroundColor}]}>
      <Icon source={icon} size={isLargeText ? 26 : 14} color={color} />
      {!isLargeText && (
        <AppText variant="captionStrong" color={color}>
          {label}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radii.pill,
  },
});

export default memo(RangeBadge);
