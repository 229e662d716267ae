import {useEffect, useState, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import type {SharedValue} from 'react-native-reanimated';
import {releaseCapture} from 'react-native-view-shot';
import {useServices} from '../../../context/ServicesContext';
import type {Address} from '../../../models/addressPoint';
import type {Coordinates} from '../../../models/coordinates';
import type {Orientation} from '../../../models/sensors';
import {
  useStoreDispatch,
  useStoreSelector,
} from '../../../redux/hooks/storeHooks';
import {setPhotoShareAddress} from '../../../redux/slices/arSlice';
import type {CameraHandle} from '../../../services/interfaces/arCamera';
import {applyTimeout} from '../../../utils/timeout';
import {showToast} from '../../../utils/toast';
import {useLatestCallback} from '../../../utils/useLatestCallback';
import type {ArLabel} from '../hooks/useLabels';

const CAPTURE_TIMEOUT_MS = 15000;

/** The view at the shutter. PhotoComposer settles it with the image's URI. */
export type Photo = {
  stillUri: string;
  orientation: Orientation;
  position: Coordinates;
  labels: ArLabel[];
  address: Address | null;
  timeMs: number;
  resultType: 'tmpfile' | 'data-uri';
  resolve(uri: string): void;
  reject(error: unknown): void;
};

export const usePhotoCapture = (
  camera: RefObject<CameraHandle | null>,
  liveOrientation: SharedValue<Orientation | null>,
  position: Coordinates | null,
  labels: ArLabel[],
) => {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  const {clock, permissions, photoLibrary, sharing} = useServices();
  const shareAddress = useStoreSelector(state => state.ar.photoShareAddress);
  const [photo, setPhoto] = useState<Photo | null>(null);
  const [isCapturing, setIsCapturing] = useState(false);

  const composePhoto = async (
    address: Address | null,
    resultType: Photo['resultType'],
  ) => {
    const orientation = liveOrientation.get();
    if (!camera.current || !orientation || !position) {
      throw new Error(
        'composePhoto needs a camera, an orientation and a position',
      );
    }
    const content = {
      orientation,
      position,
      labels,
      address,
      resultType,
      timeMs: clock.getTimeMs(),
    };
    setIsCapturing(true);
    try {
      const stillUri = await applyTimeout(
        camera.current.takeStill(),
        CAPTURE_TIMEOUT_MS,
      );
      const composition = new Promise<string>((resolve, reject) =>
        setPhoto({...content, stillUri, resolve, reject}),
      );
      return await applyTimeout(composition, CAPTURE_TIMEOUT_MS);
    } finally {
      setPhoto(null);
      setIsCapturing(false);
    }
  };

  const savePhoto = async (address: Address | null) => {
    if (isCapturing) {
      return;
    }
    try {
      const uri = await composePhoto(address, 'tmpfile');
      const result = await photoLibrary
        .savePhoto(uri)
        .finally(() => releaseCapture(uri));
      showToast(
        result === 'saved'
          ? {kind: 'success', message: t('camera.capture.saved')}
          : {
              kind: 'error',
              message: t('camera.capture.denied'),
              action: {
                label: t('camera.capture.openSettings'),
                onPress: () => permissions.openAppSettings(),
              },
            },
      );
    } catch {
      showToast({kind: 'error', message: t('camera.capture.saveFailed')});
    }
  };

  const sharePhoto = useLatestCallback(async (address: Address) => {
    try {
      await sharing.sharePhoto(await composePhoto(address, 'data-uri'));
    } catch {
      showToast({kind: 'error', message: t('camera.capture.shareFailed')});
    }
  });

  useEffect(() => {
    if (shareAddress && !isCapturing) {
      dispatch(setPhotoShareAddress(null));
      sharePhoto(shareAddress);
    }
  }, [shareAddress, isCapturing, dispatch, sharePhoto]);

  return {photo, isCapturing, savePhoto};
};
