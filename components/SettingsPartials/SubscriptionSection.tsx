import CardIcon from 'lucide-static/icons/credit-card.svg';
import RestoreIcon from 'lucide-static/icons/rotate-ccw.svg';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext';
import {restoreSubscription} from '../../redux/actions/billingActions';
import {useStoreDispatch, useStoreSelector} from '../../redux/hooks/storeHooks';
import {openLink} from '../../utils/openLink';
import {showToast} from '../../utils/toast';
import {STORE_OUTCOME_KINDS} from '../PaywallPartials/storeOutcomeKinds';
import SettingsRow from './SettingsRow';
import SettingsSection from './SettingsSection';

const SubscriptionSection = () => {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  const {billing} = useServices();
  const operation = useStoreSelector(state => state.entitlement.storeOperation);

  const handleRestore = async () => {
    const outcome = await dispatch(restoreSubscription());
    if (outcome) {
      showToast({
        kind: STORE_OUTCOME_KINDS[outcome],
        message: t(`paywall.outcome.${outcome}`),
      });
    }
  };

  return (
    <SettingsSection title={t('settings.sections.subscription')}>
      <SettingsRow
        icon={RestoreIcon}
        label={t('settings.subscription.restore')}
        isBusy={operation === 'restore'}
        disabled={operation === 'purchase'}
        onPress={handleRestore}
      />
      <SettingsRow
        icon={CardIcon}
        label={t('settings.subscription.manageInStore')}
        isLink
        onPress={() => openLink(billing.managementUrl)}
      />
    </SettingsSection>
  );
};

export default SubscriptionSection;
