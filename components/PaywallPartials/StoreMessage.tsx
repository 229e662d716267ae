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

const ICONS = {error: ErrorIcon, accent: InfoIcon};

type StoreMessageProps = {outcome: StoreOutcome};

const StoreMessage = ({outcome}: StoreMessageProps) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();
  const message = t(`paywall.outcome.${outcome}`);
  const tone = STORE_OUTCOME_KINDS[outcome] === 'error' ? 'error' : 'accent';
  useAnnouncement(message);

  return (
    <View style={[styles.message, {backgroundColor: colors[`${tone}Tint`]}]}>
      {!isLargeText && (
        <Icon source={ICONS[tone]} size={20} color={colors[tone]} />
      )}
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
