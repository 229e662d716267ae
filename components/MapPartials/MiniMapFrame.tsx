import {useNavigation} from '@react-navigation/native';
import {useEffect, useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type AccessibilityActionEvent} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {cameraColors} from '../../assets/colors/colors';
import {radii, shadows, TRANSITION_MS} from '../../assets/tokens';
import {clamp} from '../../domain/clamp';
import type {MapSize} from '../../domain/map/worldCamera';
import type {Settings} from '../../models/settings';
import {useStoreDispatch, useStoreSelector} from '../../redux/hooks/storeHooks';
import {changeSettings} from '../../redux/slices/settingsSlice';
import {useLatestCallback} from '../../utils/useLatestCallback';

export const MINI_MAP_BORDER_WIDTH = 3;

/** A flick goes to the corner nearest to where it would be after this time. */
const FLING_TRAVEL_S = 0.15;
const SNAP_ANIMATION = {duration: TRANSITION_MS};

const CORNERS = [
  {name: 'topLeft', x: 0, y: 0},
  {name: 'topRight', x: 1, y: 0},
  {name: 'bottomLeft', x: 0, y: 1},
  {name: 'bottomRight', x: 1, y: 1},
] as const;

type MiniMapFrameProps = {
  area: MapSize;
  sideLength: number;
  children: ReactNode;
};

/** A drag moves it to another corner of `area`; a tap opens the Map tab. */
const MiniMapFrame = ({area, sideLength, children}: MiniMapFrameProps) => {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const corner = useStoreSelector(state => state.settings.miniMapPos);
  const maxX = area.width - sideLength;
  const maxY = area.height - sideLength;
  const offset = useSharedValue({x: corner.x * maxX, y: corner.y * maxY});

  useEffect(() => {
    offset.set(
      withTiming({x: corner.x * maxX, y: corner.y * maxY}, SNAP_ANIMATION),
    );
  }, [offset, corner, maxX, maxY]);

  const saveCorner = useLatestCallback((miniMapPos: Settings['miniMapPos']) => {
    dispatch(changeSettings({miniMapPos}));
  });
  const openMapTab = useLatestCallback(() =>
    navigation.navigate('Tabs', {screen: 'Map'}),
  );

  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .withTestId('miniMapPan')
      .onChange(({changeX, changeY}) =>
        offset.set({
          x: clamp(offset.get().x + changeX, 0, maxX),
          y: clamp(offset.get().y + changeY, 0, maxY),
        }),
      )
      .onEnd(({velocityX, velocityY}) => {
        const x =
          offset.get().x + velocityX * FLING_TRAVEL_S > maxX / 2 ? 1 : 0;
        const y =
          offset.get().y + velocityY * FLING_TRAVEL_S > maxY / 2 ? 1 : 0;
        offset.set(withTiming({x: x * maxX, y: y * maxY}, SNAP_ANIMATION));
        scheduleOnRN(saveCorner, {x, y});
      });
    const tap = Gesture.Tap().onStart(() => scheduleOnRN(openMapTab));
    return Gesture.Race(pan, tap);
  }, [offset, maxX, maxY, saveCorner, openMapTab]);

  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offset.get().x}, {translateY: offset.get().y}],
  }));

  const moveActions = CORNERS.filter(
    ({x, y}) => x !== corner.x || y !== corner.y,
  ).map(({name}) => ({name, label: t(`map.miniMap.moveTo.${name}`)}));

  const performAction = ({nativeEvent}: AccessibilityActionEvent) => {
    const target = CORNERS.find(({name}) => name === nativeEvent.actionName);
    if (target) {
      saveCorner({x: target.x, y: target.y});
    } else {
      openMapTab();
    }
  };

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        accessible
        role="button"
        aria-label={t('map.miniMap.label')}
        accessibilityHint={t('map.miniMap.hint')}
        accessibilityActions={[{name: 'activate'}, ...moveActions]}
        onAccessibilityAction={performAction}
        style={[
          styles.frame,
          {width: sideLength, height: sideLength},
          offsetStyle,
        ]}>
        <View style={styles.content}>{children}</View>
      </Animated.View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  frame: {
    padding: MINI_MAP_BORDER_WIDTH,
    borderRadius: radii.panel + MINI_MAP_BORDER_WIDTH,
    backgroundColor: cameraColors.text,
    boxShadow: shadows.floating,
  },
  content: {
    flex: 1,
    borderRadius: radii.panel,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});

export default MiniMapFrame;
