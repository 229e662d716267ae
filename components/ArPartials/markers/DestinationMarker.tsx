import {describeDestination} from '../../../domain/describeDestination';
import type {Guidance} from '../hooks/useGuidance';
import EdgeArrow from './EdgeArrow';
import PlateMarker from './PlateMarker';

type DestinationMarkerProps = {
  guidance: Guidance;
  /** False for a destination outside the loaded tiles, or from the geocoder. */
  hasLabel: boolean;
};

const DestinationMarker = ({
  guidance: {destination, bearing, anchor},
  hasLabel,
}: DestinationMarkerProps) => {
  const {plateText} = describeDestination(destination);

  return (
    <>
      {!hasLabel && (
        <PlateMarker
          {...anchor}
          text={plateText}
          variant="highlight"
          plateHeight={44}
          stemLength={14}
          fade="in"
        />
      )}
      {bearing?.edge && <EdgeArrow edge={bearing.edge} plateText={plateText} />}
    </>
  );
};

export default DestinationMarker;
