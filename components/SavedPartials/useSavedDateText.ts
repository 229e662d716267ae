import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext';

/** "Saved today", "Saved yesterday" or "Saved Jan 3, 2027", by the local calendar. */
export const useSavedDateText = (createdAt: string): string => {
  const {t, i18n} = useTranslation();
  const {clock} = useServices();
  const savedDate = new Date(createdAt);
  const today = new Date(clock.getTimeMs());
  const yesterday = new Date(today);
  yesterday.setDate(today.getDate() - 1);

  switch (savedDate.toDateString()) {
    case today.toDateString():
      return t('saved.savedToday');
    case yesterday.toDateString():
      return t('saved.savedYesterday');
    default:
      return t('saved.savedOn', {
        date: savedDate.toLocaleDateString(i18n.language, {
          year: 'numeric',
          month: 'short',
          day: 'numeric',
        }),
      });
  }
};
