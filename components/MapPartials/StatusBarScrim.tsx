import {memo, useId} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useTheme} from '../../context/ThemeContext';

const FADE_HEIGHT = 20;

/** Fades the map out under the status bar, so that the clock stays legible. */
const StatusBarScrim = () => {
  const {background} = useTheme().colors;
  const height = useSafeAreaInsets().top + FADE_HEIGHT;
  const gradientId = useId();

  return (
    <Svg width="100%" height={height} style={styles.scrim} aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0.45} stopColor={background} stopOpacity={0.88} />
          <Stop offset={1} stopColor={background} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
    </Svg>
  );
};

const styles = StyleSheet.create({
  scrim: {position: 'absolute', top: 0, pointerEvents: 'none'},
});

export default memo(StatusBarScrim);
