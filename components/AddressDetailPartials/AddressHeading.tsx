import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../../context/useFontScale';
import {
  getAddressSubtitle,
  getAddressTitle,
} from '../../domain/address/addressText';
import type {Address} from '../../models/addressPoint';
import AppText from '../Reusable/AppText';
import AddressPlate from './AddressPlate';

const PLATE_HEIGHT = 58;
const MAX_PLATE_WIDTH = 116;

/** A longer title goes below the plate, where it has the full width. */
const MAX_INLINE_TITLE_LENGTH = 28;

type AddressHeadingProps = {
  address: Address;
  /** Shown at the top right. */
  accessory?: ReactNode;
};

const AddressHeading = ({address, accessory}: AddressHeadingProps) => {
  const {i18n} = useTranslation();
  const title = getAddressTitle(address);
  const subtitle = getAddressSubtitle(address);
  const isStacked = useIsLargeText() || title.length > MAX_INLINE_TITLE_LENGTH;

  const texts = (
    <View>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {subtitle !== '' && <AppText isMuted>{subtitle}</AppText>}
    </View>
  );

  return (
    <View style={styles.heading}>
      <View style={styles.row}>
        <AddressPlate
          address={address}
          height={PLATE_HEIGHT}
          maxWidth={MAX_PLATE_WIDTH}
        />
        <View style={styles.inlineTexts}>{!isStacked && texts}</View>
        {accessory}
      </View>
      {isStacked && texts}
      {i18n.language !== 'ja' && address.romanizedAddress !== undefined && (
        <AppText isMuted>{address.romanizedAddress}</AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {gap: 10},
  row: {flexDirection: 'row', alignItems: 'center'},
  inlineTexts: {flex: 1, marginLeft: 14},
});

export default AddressHeading;
