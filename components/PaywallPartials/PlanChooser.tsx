import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getSavingPercent} from '../../domain/entitlement/pricing';
import type {PlanId, Product} from '../../models/entitlement';
import {useStoreSelector} from '../../redux/hooks/storeHooks';
import AppText from '../Reusable/AppText';
import Button from '../Reusable/Button';
import PlanOption from './PlanOption';

export type PlanChooserProps = {
  products: Product[];
  /** The result of the last purchase or restore, shown above the button. */
  message: ReactNode;
  onSubscribe(plan: PlanId): void;
};

const PlanChooser = ({products, message, onSubscribe}: PlanChooserProps) => {
  const {t} = useTranslation();
  const operation = useStoreSelector(state => state.entitlement.storeOperation);
  const [selectedProduct, setSelectedProduct] = useState(products[0]);
  const {id: plan, displayPrice: price} = selectedProduct;
  const isPurchasing = operation === 'purchase';

  return (
    <>
      <View role="radiogroup" style={styles.options}>
        {products.map(product => (
          <PlanOption
            key={product.id}
            product={product}
            savingPercent={getSavingPercent(product, products)}
            isSelected={product.id === plan}
            disabled={isPurchasing && product.id !== plan}
            onSelect={() => setSelectedProduct(product)}
          />
        ))}
      </View>
      {message}
      <Button
        label={
          isPurchasing
            ? t('paywall.purchasing')
            : t(`paywall.plans.${plan}.subscribe`, {price})
        }
        isBusy={isPurchasing}
        disabled={operation === 'restore'}
        onPress={() => onSubscribe(plan)}
      />
      <AppText variant="caption" isMuted isCentered>
        {t(`paywall.plans.${plan}.renewal`, {price})}
      </AppText>
    </>
  );
};

const styles = StyleSheet.create({options: {gap: 10}});

export default PlanChooser;
