import {useTranslation} from 'react-i18next';
import type {Access} from '../../domain/entitlement/access';
import {FREE_AR_SECONDS} from '../../domain/entitlement/session';

export const useAccessSummary = (
  access: Access,
): {title: string; detail: string} => {
  const {t, i18n} = useTranslation();

  switch (access.kind) {
    case 'trial':
      return {
        title: t('settings.subscription.trial', {count: access.daysLeft}),
        detail: t('settings.subscription.trialDetail'),
      };
    case 'free':
      return {
        title: t('settings.subscription.free'),
        detail: t('settings.subscription.freeDetail', {
          seconds: FREE_AR_SECONDS,
        }),
      };
    case 'subscription': {
      const renewal = access.willRenew ? 'renews' : 'cancelled';
      const date =
        access.expiresAt &&
        new Date(access.expiresAt).toLocaleDateString(i18n.language, {
          year: 'numeric',
          month: 'short',
          day: 'numeric',
        });
      return {
        title: access.willRenew
          ? t(`settings.subscription.plans.${access.plan}`)
          : t('settings.subscription.cancelled'),
        detail: date
          ? t(`settings.subscription.withDate.${renewal}`, {date})
          : t(`settings.subscription.withoutDate.${renewal}`),
      };
    }
  }
};
