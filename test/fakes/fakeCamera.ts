import {useEffect, useImperativeHandle} from 'react';
import {createOrientation} from '../../domain/geo/orientation';
import type {ArCamera} from '../../services/interfaces/arCamera';

const Preview: ArCamera['Preview'] = ({ref, onStateChange}) => {
  useImperativeHandle(ref, () => ({
    takeStill: async () => 'file:///still.jpg',
  }));
  useEffect(() => {
    onStateChange({status: 'running', focalLengthRatio: 0.75, hasTorch: true});
  }, [onStateChange]);
  return null;
};

const OrientationSensor: ArCamera['OrientationSensor'] = ({
  orientation,
  onTrackingChange,
}) => {
  useEffect(() => {
    orientation.set(createOrientation(0, 0));
    onTrackingChange({status: 'ok'});
  }, [orientation, onTrackingChange]);
  return null;
};

/** A running camera that is level and faces north. */
export const fakeCamera: ArCamera = {Preview, OrientationSensor};
