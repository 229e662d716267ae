import {configure} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {setUpTests} from 'react-native-reanimated';
import {runOnUIAsync} from 'react-native-worklets';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// Reanimated creates its frame callback registry on the first animation frame
// after import. That frame must run on real timers before jest.useFakeTimers().
beforeAll(() => runOnUIAsync(() => {}));

// The Jest preset reports version 1000.0.0. react-native-modalize calls removed
// listener APIs when reactNativeVersion.minor is below 65.
jest.spyOn(Platform, 'constants', 'get').mockReturnValue({
  ...Platform.constants,
  reactNativeVersion: {major: 0, minor: 86, patch: 3},
});

// The default of 1 s is too short for the first render of the whole app on a busy machine.
configure({asyncUtilTimeout: 10000});
