import {useNavigation} from '@react-navigation/native';
import TimerIcon from 'lucide-static/icons/timer.svg';
import {useTranslation} from 'react-i18next';
import {brandColors} from '../../assets/colors/colors';
import {FREE_AR_SECONDS} from '../../domain/entitlement/session';
import NoticeOverlay from '../Reusable/NoticeOverlay';

/** Covers the blurred AR View when the free time is over. */
const SubscribeOverlay = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <NoticeOverlay
      icon={TimerIcon}
      title={t('paywall.timeUp.title', {seconds: FREE_AR_SECONDS})}
      message={t('paywall.timeUp.message')}
      actionLabel={t('paywall.timeUp.subscribe')}
      onAction={() => navigation.navigate('Paywall')}
      backgroundColor={brandColors.scrim}
    />
  );
};

export default SubscribeOverlay;
