import {View} from 'react-native';
import {getPlateText} from '../../domain/address/addressText';
import {getPlateMetrics} from '../../domain/labels/plateMetrics';
import type {Address} from '../../models/addressPoint';
import NumberPlate from '../Reusable/NumberPlate';

/** Below this scale the text is illegible, and the plate shows a pin instead. */
const MIN_SCALE = 0.5;

type AddressPlateProps = {
  address: Address;
  height: number;
  /** A wider plate is scaled down. */
  maxWidth: number;
};

/** The plate beside a written address, which is what a screen reader reads. */
const AddressPlate = ({address, height, maxWidth}: AddressPlateProps) => {
  const text = getPlateText(address);
  const scale = Math.min(1, maxWidth / getPlateMetrics(text, height).width);

  return (
    <View aria-hidden>
      {scale < MIN_SCALE ? (
        <NumberPlate text="" height={height} />
      ) : (
        <NumberPlate text={text} height={height * scale} />
      )}
    </View>
  );
};

export default AddressPlate;
