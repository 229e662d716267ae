import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import {captureRef} from 'react-native-view-shot';
import {cameraColors} from '../../../assets/colors/colors';
import {CAMERA_MARGIN, radii} from '../../../assets/tokens';
import {getPlateText} from '../../../domain/address/addressText';
import type {Viewport} from '../../../domain/geo/projection';
import AppText from '../../Reusable/AppText';
import MarkerLayer from '../markers/MarkerLayer';
import PlateMarker from '../markers/PlateMarker';
import type {Photo} from './usePhotoCapture';

const JPEG_QUALITY = 0.92;

const waitForFrame = () =>
  new Promise(resolve => requestAnimationFrame(resolve));

type PhotoComposerProps = {photo: Photo; viewport: Viewport};

/**
 * Draws the still, its labels and the caption for view-shot, which cannot
 * capture a live preview. Memos and notes are left out: they hold gate codes.
 */
const PhotoComposer = ({photo, viewport}: PhotoComposerProps) => {
  const {i18n} = useTranslation();
  const view = useRef<View>(null);
  const orientation = useSharedValue<Photo['orientation'] | null>(
    photo.orientation,
  );

  const captureView = async () => {
    // The first frame places the markers, and the second has drawn them.
    await waitForFrame();
    await waitForFrame();
    return captureRef(view, {
      format: 'jpg',
      quality: JPEG_QUALITY,
      result: photo.resultType,
    });
  };

  return (
    <View ref={view} collapsable={false} style={styles.photo} aria-hidden>
      <Image
        source={{uri: photo.stillUri}}
        resizeMode="cover"
        fadeDuration={0}
        style={StyleSheet.absoluteFill}
        onLoad={() => captureView().then(photo.resolve, photo.reject)}
        onError={() => photo.reject(new Error('The camera still did not load'))}
      />
      <MarkerLayer
        orientation={orientation}
        position={photo.position}
        viewport={viewport}>
        {photo.labels.map(({point, ...label}) => (
          <PlateMarker key={point.id} {...label} text={getPlateText(point)} />
        ))}
      </MarkerLayer>
      <View testID="photo-caption" style={styles.caption}>
        {photo.address && (
          <AppText variant="heading" maxFontSizeMultiplier={1}>
            {photo.address.fullAddress}
          </AppText>
        )}
        <AppText variant="small" isMuted maxFontSizeMultiplier={1}>
          {new Date(photo.timeMs).toLocaleString(i18n.language, {
            year: 'numeric',
            month: 'long',
            day: 'numeric',
            hour: 'numeric',
            minute: '2-digit',
          })}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  photo: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
  caption: {
    margin: CAMERA_MARGIN,
    paddingHorizontal: 16,
    paddingVertical: 12,
    gap: 2,
    borderRadius: radii.panel,
    backgroundColor: cameraColors.surface,
  },
});

export default PhotoComposer;
