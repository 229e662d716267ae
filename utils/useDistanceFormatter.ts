import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

/** Returns a formatter in the UI language: "12 m", "1.2 km", "35 km". */
export const useDistanceFormatter = (): ((distanceM: number) => string) => {
  const {t, i18n} = useTranslation();
  return useMemo(
    () => distanceM => {
      const roundedM = Math.round(distanceM);
      if (roundedM < 1000) {
        return t('common.meters', {value: roundedM});
      }
      const maximumFractionDigits = roundedM < 10000 ? 1 : 0;
      return t('common.kilometers', {
        value: (roundedM / 1000).toLocaleString(i18n.language, {
          maximumFractionDigits,
        }),
      });
    },
    [t, i18n.language],
  );
};
