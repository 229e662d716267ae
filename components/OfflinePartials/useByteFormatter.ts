import {useTranslation} from 'react-i18next';

/** Returns a formatter in the UI language: "0 KB", "96 KB", "3.1 MB". */
export const useByteFormatter = (): ((byteCount: number) => string) => {
  const {t, i18n} = useTranslation();
  return byteCount => {
    const kilobytes = Math.ceil(byteCount / 1000);
    if (kilobytes < 1000) {
      return t('offline.kilobytes', {value: kilobytes});
    }
    return t('offline.megabytes', {
      value: (kilobytes / 1000).toLocaleString(i18n.language, {
        maximumFractionDigits: 1,
      }),
    });
  };
};
