import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext';

/** Returns a formatter on the local calendar: "Saved today", "Saved yesterday", "Saved Jan 3, 2027". */
export const useSavedDateFormatter = () => {
  const {t, i18n} = useTranslation();
  const {clock} = useServices();

  return (createdAt: string): string => {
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
};
