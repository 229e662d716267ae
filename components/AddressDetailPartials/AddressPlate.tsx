import {View} from 'react-native';
import {getPlateText} from '../../domain/address/addressText';
import {getPlateMetrics} from '../../domain/labels/plateMetrics';
import type {Address} from '../../models/addressPoint';
import NumberPlate, {type PlateVariant} from '../Reusable/NumberPlate';

/** A wider plate is scaled down, to leave room for the address beside it. */
const MAX_ASPECT_RATIO = 2;

type AddressPlateProps = {
  address: Address;
  height: number;
  variant?: PlateVariant;
};

/** The plate beside a written address, which is what a screen reader reads. */
const AddressPlate = ({address, height, variant}: AddressPlateProps) => {
  const text = getPlateText(address);
  const {width} = getPlateMetrics(text, height);
  const scale = Math.min(1, (MAX_ASPECT_RATIO * height) / width);

  return (
    <View aria-hidden>
      <NumberPlate text={text} height={height * scale} variant={variant} />
    </View>
  );
};

export default AddressPlate;
