import {act, render} from '@testing-library/react-native';
import {createRef} from 'react';
import {nativeCamera} from './nativeCamera';

export const advanceTime = (durationMs = 0) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

export const getSession = () => nativeCamera.sessions.at(-1);

export const emitSessionEvent = (event, argument?) =>
  act(async () => getSession().listeners[event](argument));

export const failAndRestartSession = async () => {
  await emitSessionEvent('Error', new Error('Media services were reset'));
  await advanceTime(2000);
};

export const renderPreview = async (Preview, initialProps = {}) => {
  const props = {
    ref: createRef(),
    isActive: true,
    isTorchOn: false,
    onStateChange: jest.fn(),
    onDepthSamples: jest.fn(),
    ...initialProps,
  };
  const {rerender} = render(<Preview {...props} />);
  await advanceTime();
  return {
    ...props,
    getState: () => props.onStateChange.mock.lastCall[0],
    setProps: async changes => {
      rerender(<Preview {...props} {...changes} />);
      await advanceTime();
    },
  };
};
