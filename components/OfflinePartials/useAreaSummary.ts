import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext';
import {summarizeArea} from '../../domain/offline/areaSummary';
import type {OfflineArea} from '../../models/offlineArea';
import {useByteFormatter} from './useByteFormatter';
import {useCacheIndex} from './useCacheIndex';

export const useAreaSummary = (area: OfflineArea) => {
  const {t} = useTranslation();
  const {clock} = useServices();
  const formatBytes = useByteFormatter();
  const {pointCount, byteCount, availability} = summarizeArea(
    area.tileKeys,
    useCacheIndex(),
    clock.getTimeMs(),
  );
  const addressCount = t('offline.addressCount', {count: pointCount});

  return {
    name: area.name || t('offline.unnamedArea'),
    contents: `${addressCount} · ${formatBytes(byteCount)}`,
    hasAddresses: pointCount > 0,
    availability,
  };
};
