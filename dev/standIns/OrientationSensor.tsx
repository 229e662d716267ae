import {useEffect} from 'react';
import {createOrientation} from '../../domain/geo/orientation';
import type {OrientationSensorProps} from '../../services/interfaces/arCamera';
import {useObservable} from '../../utils/useObservable';
import {observeSimulator, simulator} from '../simulator/simulator';

const trackingSetting = observeSimulator(state => state.tracking);

const OrientationSensor = ({
  orientation,
  onTrackingChange,
}: OrientationSensorProps) => {
  const tracking = useObservable(trackingSetting);
  const hasSamples = tracking === 'ok' || tracking === 'magneticDisturbance';

  useEffect(() => {
    if (hasSamples) {
      const emitSample = () => {
        const {headingDeg, pitchDeg} = simulator.getValue();
        orientation.set(createOrientation(headingDeg, pitchDeg));
      };
      emitSample();
      return simulator.subscribe(emitSample);
    }
  }, [orientation, hasSamples]);

  useEffect(() => {
    onTrackingChange(
      tracking === 'ok' || tracking === 'waiting'
        ? {status: tracking}
        : {status: 'failed', reason: tracking},
    );
  }, [onTrackingChange, tracking]);

  return null;
};

export default OrientationSensor;
