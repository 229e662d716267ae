import DeleteIcon from 'lucide-static/icons/trash-2.svg';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {getItemText} from '../../domain/records/itemText';
import {MAX_NOTE_LENGTH, noteSchema} from '../../models/bookmark';
import type {Destination} from '../../models/destination';
import {MAX_MEMO_LENGTH, memoTextSchema} from '../../models/memo';
import {isBookmark, type SavedItem} from '../../models/savedItem';
import {updateItemText} from '../../redux/actions/recordActions';
import {useStoreDispatch, useStoreSelector} from '../../redux/hooks/storeHooks';
import {selectIsFreeMode} from '../../redux/slices/entitlementSlice';
import GuideButton from '../AddressDetailPartials/GuideButton';
import SourceCredit from '../AddressDetailPartials/SourceCredit';
import {useStartGuidance} from '../ArPartials/useStartGuidance';
import AppText from '../Reusable/AppText';
import Button from '../Reusable/Button';
import {useDeleteItem} from '../SavedPartials/useDeleteItem';
import {useSavedDateFormatter} from '../SavedPartials/useSavedDateFormatter';
import CountedTextField from './CountedTextField';
import DiscardDialog from './DiscardDialog';
import EditorLayout from './EditorLayout';
import ErrorText from './ErrorText';
import ReadOnlyText from './ReadOnlyText';
import {useEditorExit} from './useEditorExit';
import {useSaveStatus} from './useSaveStatus';

const TEXT_RULES = {
  bookmark: {schema: noteSchema, maxLength: MAX_NOTE_LENGTH},
  memo: {schema: memoTextSchema, maxLength: MAX_MEMO_LENGTH},
};

type ItemEditorProps = {
  item: SavedItem;
  destination: Destination;
  shouldFocus?: boolean;
  /** Shown above the text. */
  summary: ReactNode;
  /** Shown below the text. */
  children: ReactNode;
};

/** Edits a bookmark's note or a memo's text. In free mode the text is read-only. */
const ItemEditor = ({
  item,
  destination,
  shouldFocus,
  summary,
  children,
}: ItemEditorProps) => {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  const deleteItem = useDeleteItem();
  const startGuidance = useStartGuidance();
  const formatSavedDate = useSavedDateFormatter();
  const kind = isBookmark(item) ? 'bookmark' : 'memo';
  const {schema, maxLength} = TEXT_RULES[kind];
  const [text, setText] = useState(getItemText(item));
  const hasChanges = text.trim() !== getItemText(item);
  // An edit that began before the trial ended can still be saved.
  const isReadOnly = useStoreSelector(selectIsFreeMode) && !hasChanges;
  const {isSubmitted, hasFailed, runSave} = useSaveStatus(
    t(`saved.${kind}.saved`),
  );
  const {needsConfirmation, requestExit, confirmExit, cancelExit, closeEditor} =
    useEditorExit(hasChanges);

  const saveAndClose = async () => {
    if (await runSave(() => dispatch(updateItemText(item, text.trim())))) {
      closeEditor();
    }
  };

  const deleteAndClose = async () => {
    if (await deleteItem(item)) {
      closeEditor();
    }
  };

  return (
    <EditorLayout
      title={t(`saved.${kind}.title`)}
      subtitle={formatSavedDate(item.createdAt)}
      summary={summary}
      details={
        <>
          {children}
          <GuideButton
            onPress={() => requestExit(() => startGuidance(destination))}
          />
          {isBookmark(item) && <SourceCredit source={item.source} />}
        </>
      }
      footer={
        <Button
          label={t(`saved.${kind}.delete`)}
          icon={DeleteIcon}
          variant="destructive"
          onPress={deleteAndClose}
        />
      }>
      <AppText variant="smallStrong" isMuted>
        {t(`saved.${kind}.field`)}
      </AppText>
      {isReadOnly ? (
        <ReadOnlyText text={text} editLabel={t(`saved.${kind}.edit`)} />
      ) : (
        <>
          <CountedTextField
            label={t(`saved.${kind}.field`)}
            placeholder={t(`saved.${kind}.placeholder`)}
            value={text}
            maxLength={maxLength}
            shouldFocus={shouldFocus}
            onChangeText={setText}
          />
          {hasFailed && <ErrorText message={t('saved.saveFailed')} />}
          <Button
            label={t(`saved.${kind}.save`)}
            disabled={!hasChanges || !v.is(schema, text)}
            isBusy={isSubmitted}
            onPress={saveAndClose}
          />
        </>
      )}
      {needsConfirmation && (
        <DiscardDialog onDiscard={confirmExit} onCancel={cancelExit} />
      )}
    </EditorLayout>
  );
};

export default ItemEditor;
