import BookmarkIcon from 'lucide-static/icons/bookmark.svg';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {brandColors, cameraColors} from '../../../assets/colors/colors';
import {MIN_TOUCH_SIZE, radii, TRANSITION_MS} from '../../../assets/tokens';
import type {MarkerAnchor} from '../../../domain/geo/markerPlacement';
import {getPlateMetrics} from '../../../domain/labels/plateMetrics';
import Icon from '../../Reusable/Icon';
import NumberPlate, {type PlateVariant} from '../../Reusable/NumberPlate';
import Touchable from '../../Reusable/Touchable';
import WorldMarker from './WorldMarker';

const LOW_CONFIDENCE_OPACITY = 0.4;
/** A plate is drawn at this height and scaled, so that a change of size can be animated. */
const DRAWN_PLATE_HEIGHT = 56;
const DOT_SIZE = 8;
const BADGE_SIZE = 28;
const TRANSITION = {duration: TRANSITION_MS};

type PlateMarkerProps = MarkerAnchor & {
  text: string;
  variant: PlateVariant;
  plateHeight: number;
  stemLength: number;
  isBookmarked?: boolean;
  /** Without it the marker is drawn at once, as a photo needs. */
  fade?: 'in' | 'out';
  onPress?(): void;
};

const PlateMarker = ({
  text,
  variant,
  plateHeight,
  stemLength,
  isBookmarked,
  fade,
  onPress,
  lat,
  lng,
  heightM,
}: PlateMarkerProps) => {
  const {t} = useTranslation();
  const visibleOpacity =
    variant === 'lowConfidence' ? LOW_CONFIDENCE_OPACITY : 1;
  const opacity = useSharedValue(fade ? 0 : visibleOpacity);

  useEffect(() => {
    opacity.set(withTiming(fade === 'out' ? 0 : visibleOpacity, TRANSITION));
  }, [opacity, fade, visibleOpacity]);

  const fadeStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [
      {scale: withTiming(plateHeight / DRAWN_PLATE_HEIGHT, TRANSITION)},
    ],
  }));
  const stemStyle = useAnimatedStyle(() => ({
    height: withTiming(stemLength, TRANSITION),
  }));

  const width = Math.max(
    MIN_TOUCH_SIZE,
    getPlateMetrics(text, plateHeight).width,
  );
  const height = Math.max(MIN_TOUCH_SIZE, plateHeight);
  const plate = (
    <Animated.View style={[styles.plate, scaleStyle]}>
      <NumberPlate text={text} height={DRAWN_PLATE_HEIGHT} variant={variant} />
      {isBookmarked && (
        <View style={styles.badge}>
          <Icon source={BookmarkIcon} size={17} color={cameraColors.onAccent} />
        </View>
      )}
    </Animated.View>
  );

  return (
    <WorldMarker
      lat={lat}
      lng={lng}
      heightM={heightM}
      width={width}
      height={height + stemLength}
      zIndex={Math.round(plateHeight)}>
      <Animated.View style={[styles.column, fadeStyle]} aria-hidden={!onPress}>
        {onPress ? (
          <Touchable
            accessibilityLabel={t(
              isBookmarked
                ? 'camera.label.bookmarkedNumber'
                : 'camera.label.number',
              {number: text},
            )}
            onPress={onPress}
            style={[styles.plateBox, {width, height}]}>
            {plate}
          </Touchable>
        ) : (
          <View style={[styles.plateBox, {width, height}]}>{plate}</View>
        )}
        <Animated.View style={[styles.stem, stemStyle]} />
        <View style={styles.dot} />
      </Animated.View>
    </WorldMarker>
  );
};

const styles = StyleSheet.create({
  column: {alignItems: 'center', pointerEvents: 'box-none'},
  plateBox: {alignItems: 'center', justifyContent: 'flex-end'},
  plate: {transformOrigin: 'bottom'},
  badge: {
    position: 'absolute',
    top: -BADGE_SIZE / 2.5,
    right: -BADGE_SIZE / 2.5,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: cameraColors.accent,
  },
  stem: {width: 2, backgroundColor: brandColors.onPlate},
  dot: {
    position: 'absolute',
    bottom: -DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: brandColors.onPlate,
  },
});

export default PlateMarker;
