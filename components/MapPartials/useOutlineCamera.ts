import {useMemo} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {Easing, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {toMapCamera, toWorldCamera} from '../../domain/map/mapCamera';
import {
  getWorldSize,
  moveCamera,
  zoomCamera,
  type WorldCamera,
} from '../../domain/map/worldCamera';
import type {MapSurfaceProps} from '../../services/interfaces/mapSurface';
import {useControlledCamera} from '../../utils/useControlledCamera';
import {useLatestCallback} from '../../utils/useLatestCallback';

const ANIMATION_MS = 250;
/** A quadratic ease-out over this much travel starts at the finger's velocity. */
const FLING_TRAVEL_S = ANIMATION_MS / 2 / 1000;
const MAX_ANIMATED_DISTANCE = 1000;
const MAX_ANIMATED_ZOOM_DELTA = 2;

const animateCamera = (target: WorldCamera): WorldCamera => {
  'worklet';
  return withTiming(target, {
    duration: ANIMATION_MS,
    easing: Easing.out(Easing.quad),
  });
};

/** A longer animation would show only the part of the map that is not drawn. */
const canAnimate = (from: WorldCamera, to: WorldCamera): boolean =>
  Math.abs(to.zoom - from.zoom) <= MAX_ANIMATED_ZOOM_DELTA &&
  Math.hypot(to.x - from.x, to.y - from.y) * getWorldSize(to.zoom) <=
    MAX_ANIMATED_DISTANCE;

/** OutlineMap's camera on the UI thread, and the gesture that moves it. */
export const useOutlineCamera = (props: MapSurfaceProps) => {
  const {width, height} = props.size;
  const isInteractive = props.onCameraChange !== undefined;
  const animatedCamera = useSharedValue(toWorldCamera(props.camera));

  const {beginGesture, endGesture} = useControlledCamera(props, camera => {
    const target = toWorldCamera(camera);
    animatedCamera.set(
      canAnimate(animatedCamera.get(), target) ? animateCamera(target) : target,
    );
  });
  const reportCamera = useLatestCallback((camera: WorldCamera) =>
    endGesture(toMapCamera(camera)),
  );

  const gesture = useMemo(() => {
    const finishGesture = (target: WorldCamera) => {
      'worklet';
      animatedCamera.set(animateCamera(target));
      scheduleOnRN(reportCamera, target);
    };
    const getZoomedCamera = (zoomDelta: number, x: number, y: number) => {
      'worklet';
      const focalOffset = {x: x - width / 2, y: y - height / 2};
      return zoomCamera(animatedCamera.get(), zoomDelta, focalOffset);
    };

    const pan = Gesture.Pan()
      .enabled(isInteractive)
      .averageTouches(true)
      .onStart(() => scheduleOnRN(beginGesture))
      .onChange(({changeX, changeY}) =>
        animatedCamera.set(
          moveCamera(animatedCamera.get(), {x: -changeX, y: -changeY}),
        ),
      )
      .onEnd(({velocityX, velocityY}) =>
        finishGesture(
          moveCamera(animatedCamera.get(), {
            x: -velocityX * FLING_TRAVEL_S,
            y: -velocityY * FLING_TRAVEL_S,
          }),
        ),
      );
    const pinch = Gesture.Pinch()
      .enabled(isInteractive)
      .onStart(() => scheduleOnRN(beginGesture))
      .onChange(({scaleChange, focalX, focalY}) =>
        animatedCamera.set(
          getZoomedCamera(Math.log2(scaleChange), focalX, focalY),
        ),
      )
      .onEnd(() => finishGesture(animatedCamera.get()));
    const doubleTap = Gesture.Tap()
      .enabled(isInteractive)
      .numberOfTaps(2)
      .onStart(({x, y}) => finishGesture(getZoomedCamera(1, x, y)));

    return Gesture.Race(Gesture.Simultaneous(pan, pinch), doubleTap);
  }, [
    animatedCamera,
    beginGesture,
    reportCamera,
    isInteractive,
    width,
    height,
  ]);

  return {animatedCamera, gesture};
};
