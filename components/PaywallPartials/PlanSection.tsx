import CloudOffIcon from 'lucide-static/icons/cloud-off.svg';
import {useTranslation} from 'react-i18next';
import Button from '../Reusable/Button';
import NoticeCard from '../Reusable/NoticeCard';
import PlanChooser, {type PlanChooserProps} from './PlanChooser';
import PlanSkeleton from './PlanSkeleton';
import {useProducts} from './useProducts';

type PlanSectionProps = Omit<PlanChooserProps, 'products'>;

/** Loads the store's plans and offers them. */
const PlanSection = ({message, onSubscribe}: PlanSectionProps) => {
  const {t} = useTranslation();
  const {state, loadProducts} = useProducts();

  switch (state.status) {
    case 'ok':
      return (
        <PlanChooser
          products={state.products}
          message={message}
          onSubscribe={onSubscribe}
        />
      );
    case 'loading':
      return (
        <>
          <PlanSkeleton />
          <PlanSkeleton />
          {message}
          <Button
            label={t('paywall.loading')}
            variant="secondary"
            isBusy
            onPress={loadProducts}
          />
        </>
      );
    default:
      return (
        <>
          <NoticeCard
            icon={CloudOffIcon}
            title={t('paywall.storeFailure.title')}
            message={t(`paywall.storeFailure.${state.status}`)}
            actionLabel={t('common.retry')}
            onAction={loadProducts}
          />
          {message}
        </>
      );
  }
};

export default PlanSection;
