import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../assets/tokens';
import {getAddressTitle} from '../../domain/address/addressText';
import type {AddressDetailRequest} from '../../redux/slices/sheetSlice';
import Touchable from '../Reusable/Touchable';
import AddressPlate from './AddressPlate';
import DetailRow from './DetailRow';

export type Candidate = Pick<
  AddressDetailRequest,
  'address' | 'addressPointId' | 'aim'
>;

type CandidatesRowProps = {
  candidates: Candidate[];
  onSelect(candidate: Candidate): void;
};

const CandidatesRow = ({candidates, onSelect}: CandidatesRowProps) => {
  const {t} = useTranslation();

  return (
    <DetailRow
      label={t('address.alternatives')}
      value={
        <View style={styles.plates}>
          {candidates.map((candidate, index) => (
            <Touchable
              key={index}
              accessibilityLabel={getAddressTitle(candidate.address)}
              onPress={() => onSelect(candidate)}
              style={styles.button}>
              <AddressPlate
                address={candidate.address}
                height={36}
                maxWidth={120}
              />
            </Touchable>
          ))}
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  plates: {flexDirection: 'row', gap: 8, marginVertical: -4},
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
});

export default CandidatesRow;
