import HighIcon from 'lucide-static/icons/check.svg';
import LowIcon from 'lucide-static/icons/triangle-alert.svg';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radii} from '../../assets/tokens';
import {useTheme} from '../../context/ThemeContext';
import {getLowConfidenceReasons} from '../../domain/targeting/confidence';
import type {AddressSource} from '../../models/addressPoint';
import {useDistanceFormatter} from '../../utils/useDistanceFormatter';
import AppText from '../Reusable/AppText';
import Icon from '../Reusable/Icon';
import DetailRow from './DetailRow';

type ConfidenceRowProps = {
  accuracyM: number;
  matchDistanceM: number;
  source: AddressSource;
};

const ConfidenceRow = ({
  accuracyM,
  matchDistanceM,
  source,
}: ConfidenceRowProps) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const formatDistance = useDistanceFormatter();
  const reasons = getLowConfidenceReasons({accuracyM, matchDistanceM, source});
  const isLow = reasons.length > 0;
  const color = isLow ? colors.warning : colors.success;
  const backgroundColor = isLow ? colors.warningTint : colors.successTint;
  const reasonTexts = reasons.map(reason =>
    t(`address.lowConfidenceReason.${reason}`, {
      accuracy: formatDistance(accuracyM),
      matchDistance: formatDistance(matchDistanceM),
    }),
  );

  return (
    <DetailRow
      label={t('address.confidence')}
      value={
        <View style={[styles.badge, {backgroundColor}]}>
          <Icon source={isLow ? LowIcon : HighIcon} size={15} color={color} />
          <AppText variant="smallStrong" color={color}>
            {isLow ? t('address.lowConfidence') : t('address.highConfidence')}
          </AppText>
        </View>
      }
      explanation={reasonTexts.join('\n')}
    />
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radii.pill,
  },
});

export default ConfidenceRow;
