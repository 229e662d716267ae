import BookmarkIcon from 'lucide-static/icons/bookmark.svg';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {cameraColors} from '../../../assets/colors/colors';
import type {AddressPoint} from '../../../models/addressPoint';
import AppText from '../../Reusable/AppText';
import Divider from '../../Reusable/Divider';
import Icon from '../../Reusable/Icon';
import Touchable from '../../Reusable/Touchable';
import type {ResolvedTarget} from '../hooks/useTarget';
import AlternativePlates from './AlternativePlates';
import LargeTargetSummary from './LargeTargetSummary';
import Panel from './Panel';
import TargetSummary from './TargetSummary';
import {usePanelSpace} from './usePanelSpace';

type TargetCardProps = {
  target: ResolvedTarget;
  /** The note of the target's bookmark. */
  note?: string;
  isCompact: boolean;
  onAddressPress(point: AddressPoint): void;
};

const TargetCard = ({
  target,
  note,
  isCompact,
  onAddressPress,
}: TargetCardProps) => {
  const {t} = useTranslation();
  const {address, alternatives} = target;
  const {isLargeText, isShortWindow} = usePanelSpace();
  const isSharedRow = Boolean(note) && isShortWindow && !isLargeText;
  const summary = isLargeText ? (
    <LargeTargetSummary target={target} hasTitle={!isShortWindow && !note} />
  ) : (
    <TargetSummary target={target} isCompact={isCompact} />
  );

  return (
    <Panel
      testID="target-card"
      style={styles.card}
      contentStyle={styles.content}>
      {address ? (
        <Touchable
          accessibilityHint={t('camera.target.openDetail')}
          onPress={() => onAddressPress(address)}>
          {summary}
        </Touchable>
      ) : (
        summary
      )}
      <View style={isSharedRow && styles.sharedRow}>
        {note ? (
          <View style={styles.noteCell}>
            <Divider />
            <View style={styles.note}>
              <Icon
                source={BookmarkIcon}
                size={isLargeText ? 26 : 16}
                color={cameraColors.accent}
              />
              <AppText
                variant={isLargeText ? 'caption' : 'small'}
                numberOfLines={isCompact ? 1 : 2}>
                {note}
              </AppText>
            </View>
          </View>
        ) : null}
        {alternatives.length > 0 && (
          <View>
            <Divider />
            <AlternativePlates
              points={alternatives}
              hasCaption={!isSharedRow && !isLargeText}
              plateHeight={isLargeText ? 38 : 32}
              onPress={onAddressPress}
            />
          </View>
        )}
      </View>
    </Panel>
  );
};

const styles = StyleSheet.create({
  card: {alignSelf: 'center', maxWidth: '100%'},
  content: {paddingLeft: 16, paddingRight: 12},
  sharedRow: {flexDirection: 'row'},
  noteCell: {flexGrow: 1, flexShrink: 1},
  note: {
    minHeight: 35,
    maxWidth: 320,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 4,
    paddingRight: 8,
  },
});

export default TargetCard;
