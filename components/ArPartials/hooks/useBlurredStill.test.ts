import {renderHook, waitFor} from '@testing-library/react-native';
import {Image, Platform} from 'react-native';
import {useBlurredStill} from './useBlurredStill';

const camera = {current: {takeStill: async () => 'file:///still.jpg'}};

test.each([
  ['ios', 48],
  ['android', 29.4],
])(
  'on %s, a 1600 px still in an 800 dp view gets blurRadius %d',
  async (platform, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(Image, 'getSize').mockResolvedValue({width: 1200, height: 1600});

    const {result} = renderHook(() => useBlurredStill(camera, true, true, 800));

    await waitFor(() =>
      expect(result.current.blurRadius).toBeCloseTo(expected, 1),
    );
  },
);
