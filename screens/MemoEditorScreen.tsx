import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import DistanceRow from '../components/AddressDetailPartials/DistanceRow';
import MapLinkActions from '../components/AddressDetailPartials/MapLinkActions';
import RoundActionRow from '../components/AddressDetailPartials/RoundActionRow';
import ItemEditor from '../components/EditorPartials/ItemEditor';
import {useOpenedRecord} from '../components/EditorPartials/useOpenedRecord';
import AppText from '../components/Reusable/AppText';
import ItemBadge from '../components/SavedPartials/ItemBadge';
import {useIsLargeText} from '../context/useFontScale';
import type {RootStackParamList} from '../navigation/routes';
import {selectAllMemos} from '../redux/slices/memosSlice';

type MemoEditorScreenProps = NativeStackScreenProps<
  RootStackParamList,
  'MemoEditor'
>;

const MemoEditorScreen = ({route: {params}}: MemoEditorScreenProps) => {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const memo = useOpenedRecord(selectAllMemos, params.memoId);
  if (!memo) {
    return null;
  }
  const {id, lat, lng, text, nearAddress} = memo;

  const summary = (
    <View style={[styles.summary, !isLargeText && styles.row]}>
      <ItemBadge item={memo} />
      <AppText role="heading" variant="heading">
        {nearAddress === undefined
          ? `${lat.toFixed(5)}, ${lng.toFixed(5)}`
          : t('saved.near', {address: nearAddress})}
      </AppText>
    </View>
  );

  return (
    <ItemEditor
      item={memo}
      destination={{kind: 'memo', memoId: id, position: {lat, lng}, text}}
      summary={summary}>
      <DistanceRow to={memo} />
      <RoundActionRow>
        <MapLinkActions position={memo} pinLabel={t('saved.memo.title')} />
      </RoundActionRow>
    </ItemEditor>
  );
};

const styles = StyleSheet.create({
  summary: {gap: 14},
  row: {flexDirection: 'row', alignItems: 'center'},
});

export default MemoEditorScreen;
