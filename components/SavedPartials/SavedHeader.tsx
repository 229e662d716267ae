import ExportIcon from 'lucide-static/icons/share.svg';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {brandColors} from '../../assets/colors/colors';
import {useStoreDispatch} from '../../redux/hooks/storeHooks';
import {openSheet} from '../../redux/slices/sheetSlice';
import CurvedHeader from '../Reusable/CurvedHeader';
import IconButton from '../Reusable/IconButton';
import SegmentedControl from './SegmentedControl';

const SEGMENTS = ['bookmarks', 'memos'] as const;

export type Segment = (typeof SEGMENTS)[number];

type SavedHeaderProps = {
  segment: Segment;
  itemCounts: Record<Segment, number>;
  onSegmentChange(segment: Segment): void;
};

const SavedHeader = ({
  segment,
  itemCounts,
  onSegmentChange,
}: SavedHeaderProps) => {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  const segments = SEGMENTS.map(value => {
    const name = t(`saved.segment.${value}`);
    const itemCount = itemCounts[value];
    return {value, label: itemCount > 0 ? `${name} ${itemCount}` : name};
  });

  const openExportSheet = () => {
    Keyboard.dismiss();
    dispatch(openSheet({kind: 'export'}));
  };

  return (
    <CurvedHeader
      title={t('common.tabs.Saved')}
      subtitle={t('saved.subtitle')}
      hasOverlappingCard={itemCounts[segment] > 0}
      accessory={
        itemCounts.bookmarks + itemCounts.memos > 0 && (
          <IconButton
            icon={ExportIcon}
            label={t('saved.export.title')}
            color={brandColors.onHeader}
            backgroundColor={brandColors.onHeaderTint}
            onPress={openExportSheet}
          />
        )
      }>
      <SegmentedControl
        segments={segments}
        selectedValue={segment}
        onChange={onSegmentChange}
      />
    </CurvedHeader>
  );
};

export default SavedHeader;
