import ErrorIcon from 'lucide-static/icons/circle-alert.svg';
import InfoIcon from 'lucide-static/icons/info.svg';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radii} from '../../assets/tokens';
import {useTheme} from '../../context/ThemeContext';
import {useIsLargeText} from '../../context/useFontScale';
import type {StoreOutcome} from '../../redux/actions/billingActions';
import {useAnnouncement} from '../../utils/useAnnouncement';
import AppText from '../Reusable/AppText';
import Icon from '../Reusable/Icon';
import {STORE_OUTCOME_KINDS} from './storeOutcomeKinds';

type StoreMessageProps = {outcome: StoreOutcome};

const StoreMessage = ({outcome}: StoreMessageProps) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();
  const message = t(`paywall.outcome.${outcome}`);
  const {icon, color, backgroundColor} =
    STORE_OUTCOME_KINDS[outcome] === 'error'
      ? {
          icon: ErrorIcon,
          color: colors.error,
          backgroundColor: colors.errorTint,
        }
      : {
          icon: InfoIcon,
          color: colors.accent,
          backgroundColor: colors.accentTint,
        };
  useAnnouncement(message);

  return (
    <View style={[styles.message, {backgroundColor}]}>
      {!isLargeText && <Icon source={icon} size={20} color={color} />}
      <AppText variant="small">{message}</AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 18,
    paddingVertical: 12,
    borderRadius: radii.button,
  },
});

export default StoreMessage;
