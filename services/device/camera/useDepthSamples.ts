import {useCallback, useState} from 'react';
import {
  CommonResolutions,
  type Depth,
  useDepthOutput,
} from 'react-native-vision-camera';
import {createSynchronizable, scheduleOnRN} from 'react-native-worklets';
import type {DepthSample} from '../../../models/sensors';
import {useLatestCallback} from '../../../utils/useLatestCallback';
import {sampleDepthGrid} from './depthGrid';

const SAMPLE_INTERVAL_S = 0.2;

/** Returns the output to attach to a LiDAR camera. */
export const useDepthSamples = (
  focalLengthRatio: number,
  onDepthSamples: (samples: DepthSample[]) => void,
) => {
  const reportSamples = useLatestCallback(onDepthSamples);
  const [lastSampleTimeS] = useState(() => createSynchronizable(0));

  const onDepth = useCallback(
    (depth: Depth) => {
      'worklet';
      let floatDepth: Depth | undefined;
      try {
        if (
          depth.depthDataAccuracy === 'absolute' &&
          depth.timestamp - lastSampleTimeS.getBlocking() >= SAMPLE_INTERVAL_S
        ) {
          lastSampleTimeS.setBlocking(depth.timestamp);
          floatDepth = depth.convert('depth-32-bit');
          const samples = sampleDepthGrid(floatDepth, focalLengthRatio);
          scheduleOnRN(reportSamples, samples);
        }
      } finally {
        floatDepth?.dispose();
        depth.dispose();
      }
    },
    [focalLengthRatio, lastSampleTimeS, reportSamples],
  );

  return useDepthOutput({
    // The default is 16:9, which would change the camera format.
    targetResolution: CommonResolutions.VGA_4_3,
    // The filter invents depth where the scanner has no return.
    enableFiltering: false,
    onDepth,
    // The default handler logs a warning for each dropped frame.
    onDepthFrameDropped: () => {},
  });
};
