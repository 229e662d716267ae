import BookmarkIcon from 'lucide-static/icons/bookmark.svg';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {cameraColors} from '../../../assets/colors/colors';
import {MIN_TOUCH_SIZE} from '../../../assets/tokens';
import {
  getAddressTitle,
  getPlateText,
} from '../../../domain/address/addressText';
import type {AddressPoint} from '../../../models/addressPoint';
import AppText from '../../Reusable/AppText';
import Divider from '../../Reusable/Divider';
import Icon from '../../Reusable/Icon';
import NumberPlate from '../../Reusable/NumberPlate';
import Touchable from '../../Reusable/Touchable';
import type {ResolvedTarget} from '../hooks/useTarget';
import Panel from './Panel';
import TargetSummary from './TargetSummary';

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
  const summary = <TargetSummary target={target} isCompact={isCompact} />;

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
      {note ? (
        <>
          <Divider />
          <View style={styles.note}>
            <Icon source={BookmarkIcon} size={16} color={cameraColors.accent} />
            <AppText variant="small" numberOfLines={isCompact ? 1 : 2}>
              {note}
            </AppText>
          </View>
        </>
      ) : null}
      {alternatives.length > 0 && (
        <>
          <Divider />
          <View style={styles.alternatives}>
            <AppText variant="small" style={styles.alternativesLabel}>
              {t('camera.target.couldAlsoBe')}
            </AppText>
            {alternatives.map(point => (
              <Touchable
                key={point.id}
                accessibilityLabel={getAddressTitle(point)}
                onPress={() => onAddressPress(point)}
                style={styles.alternative}>
                <NumberPlate text={getPlateText(point)} height={32} />
              </Touchable>
            ))}
          </View>
        </>
      )}
    </Panel>
  );
};

const styles = StyleSheet.create({
  card: {alignSelf: 'center', maxWidth: '100%'},
  content: {paddingLeft: 16, paddingRight: 12},
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 8,
    maxWidth: 280,
  },
  alternatives: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 3,
  },
  alternativesLabel: {marginRight: 4},
  alternative: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default TargetCard;
