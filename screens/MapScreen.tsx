import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import FullMap from '../components/MapPartials/FullMap';
import {useLayoutSize} from '../components/MapPartials/useLayoutSize';
import {INITIAL_CAMERA_MODE} from '../components/MapPartials/useMapCamera';
import {useTheme} from '../context/ThemeContext';

const MapScreen = () => {
  const isFocused = useIsFocused();
  const {isDark} = useTheme();
  const {size, onLayout} = useLayoutSize();
  const [cameraMode, setCameraMode] = useState(INITIAL_CAMERA_MODE);

  // A hidden map can crash on Android, so only the camera outlives a tab switch.
  return (
    <View testID="map-screen" style={styles.screen} onLayout={onLayout}>
      {isFocused && (
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      )}
      {isFocused && size && (
        <FullMap
          size={size}
          cameraMode={cameraMode}
          onCameraModeChange={setCameraMode}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({screen: {flex: 1}});

export default MapScreen;
