import {useNavigation} from '@react-navigation/native';
import TimerIcon from 'lucide-static/icons/timer.svg';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {cameraColors} from '../../assets/colors/colors';
import {MIN_TOUCH_SIZE} from '../../assets/tokens';
import {useIsLargeText} from '../../context/useFontScale';
import AppText from '../Reusable/AppText';
import Icon from '../Reusable/Icon';
import Touchable from '../Reusable/Touchable';

const WARNING_SECONDS = 5;

type CountdownPillProps = {remainingSeconds: number};

/** The free AR time that is left. A press opens the Paywall. */
const CountdownPill = ({remainingSeconds: seconds}: CountdownPillProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const label = t('paywall.countdown', {seconds});
  const color =
    seconds <= WARNING_SECONDS ? cameraColors.warning : cameraColors.text;

  return (
    <Touchable
      aria-label={label}
      accessibilityHint={t('settings.subscription.seePlans')}
      onPress={() => navigation.navigate('Paywall')}
      style={styles.pill}>
      <Icon source={TimerIcon} size={18} color={color} />
      <AppText variant="smallStrong" color={color} isNumeric>
        {isLargeText ? t('paywall.countdownShort', {seconds}) : label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  pill: {
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: cameraColors.surface,
  },
});

export default CountdownPill;
