import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import * as v from 'valibot';
import {useIsLargeText} from '../../context/useFontScale';
import {useNearbyScene} from '../../context/useNearbyScene';
import {projectAlongHeading} from '../../domain/geo/geodesy';
import {findNearAddress} from '../../domain/records/findNearAddress';
import {MAX_MEMO_LENGTH, memoTextSchema} from '../../models/memo';
import {createMemo} from '../../redux/actions/recordActions';
import {useStoreDispatch} from '../../redux/hooks/storeHooks';
import {setMemoPreview} from '../../redux/slices/arSlice';
import {closeSheet, type MemoRequest} from '../../redux/slices/sheetSlice';
import CountedTextField from '../EditorPartials/CountedTextField';
import DiscardDialog from '../EditorPartials/DiscardDialog';
import ErrorText from '../EditorPartials/ErrorText';
import MemoDistanceSlider from '../EditorPartials/MemoDistanceSlider';
import {useSaveStatus} from '../EditorPartials/useSaveStatus';
import Button from '../Reusable/Button';
import Sheet from './Sheet';

const INITIAL_DISTANCE_M = 10;

/** A shorter screen has the save button in the header, which leaves room for the keyboard and the preview. */
const MIN_FULL_LAYOUT_HEIGHT = 800;

type MemoSheetProps = {request: MemoRequest};

const MemoSheet = ({request: {origin, headingDeg}}: MemoSheetProps) => {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  const {scene} = useNearbyScene();
  const isLargeText = useIsLargeText();
  const isCompact =
    useSafeAreaFrame().height < MIN_FULL_LAYOUT_HEIGHT && !isLargeText;
  const [text, setText] = useState('');
  const [distanceM, setDistanceM] = useState(INITIAL_DISTANCE_M);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const {isSubmitted, hasFailed, runSave} = useSaveStatus(
    t('saved.memo.saved'),
  );
  const {lat, lng} = projectAlongHeading(origin, headingDeg, distanceM);
  const trimmedText = text.trim();

  useEffect(() => {
    dispatch(setMemoPreview({lat, lng, text: trimmedText}));
  }, [dispatch, lat, lng, trimmedText]);

  useEffect(
    () => () => {
      dispatch(setMemoPreview(null));
    },
    [dispatch],
  );

  const changeDistance = (nextDistanceM: number) => {
    // Raised by the keyboard, the sheet covers the previewed bubble.
    Keyboard.dismiss();
    setDistanceM(nextDistanceM);
  };

  const saveMemo = async () => {
    const fields = {
      lat,
      lng,
      text: trimmedText,
      distanceAhead: distanceM,
      headingDeg,
      nearAddress: scene ? findNearAddress(scene, {lat, lng}) : undefined,
    };
    if (await runSave(() => dispatch(createMemo(fields)))) {
      dispatch(closeSheet());
    }
  };

  const saveButton = (
    <Button
      label={isCompact ? t('saved.save') : t('saved.memo.save')}
      isCompact={isCompact}
      disabled={!v.is(memoTextSchema, text)}
      isBusy={isSubmitted}
      onPress={saveMemo}
      style={styles.saveButton}
    />
  );

  return (
    <Sheet
      title={t('saved.newMemo')}
      titleAccessory={isCompact && saveButton}
      hasClearBackdrop
      onCloseAttempt={
        trimmedText === '' ? undefined : () => setIsConfirmingDiscard(true)
      }>
      <View style={styles.content}>
        <CountedTextField
          label={t('saved.memo.field')}
          placeholder={t('saved.memo.placeholder')}
          value={text}
          maxLength={MAX_MEMO_LENGTH}
          shouldFocus
          isCompact={isCompact}
          onChangeText={setText}
        />
        <MemoDistanceSlider distanceM={distanceM} onChange={changeDistance} />
        {hasFailed && <ErrorText message={t('saved.saveFailed')} />}
        {!isCompact && saveButton}
      </View>
      {isConfirmingDiscard && (
        <DiscardDialog
          onDiscard={() => {
            setIsConfirmingDiscard(false);
            dispatch(closeSheet());
          }}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  content: {gap: 12},
  saveButton: {minWidth: 84},
});

export default MemoSheet;
