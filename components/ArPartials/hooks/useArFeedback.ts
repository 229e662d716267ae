import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {useServices} from '../../../context/ServicesContext';
import {useStoreSelector} from '../../../redux/hooks/storeHooks';
import type {Guidance} from './useGuidance';

/** Signals a new target, aiming at the destination and arriving there. */
export const useArFeedback = (
  targetId: string | undefined,
  guidance: Guidance | null,
): void => {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const isAiming = useStoreSelector(state => !state.sheet.isOpen);
  const aimedTargetId = isAiming && targetId;
  const aimedTitle = isAiming && guidance?.bearing?.isAimedAt && guidance.title;
  const arrivedTitle = guidance?.hasArrived && guidance.title;

  useEffect(() => {
    if (aimedTargetId) {
      haptics.playTick();
    }
  }, [aimedTargetId, haptics]);

  useEffect(() => {
    if (aimedTitle) {
      haptics.playTick();
      AccessibilityInfo.announceForAccessibility(
        t('camera.guidance.aimedAnnouncement', {destination: aimedTitle}),
      );
    }
  }, [aimedTitle, haptics, t]);

  useEffect(() => {
    if (arrivedTitle) {
      haptics.playSuccess();
      AccessibilityInfo.announceForAccessibility(
        t('camera.guidance.arrivedAnnouncement', {destination: arrivedTitle}),
      );
    }
  }, [arrivedTitle, haptics, t]);
};
