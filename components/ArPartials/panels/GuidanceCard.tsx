import AheadIcon from 'lucide-static/icons/arrow-up.svg';
import AheadLeftIcon from 'lucide-static/icons/arrow-up-left.svg';
import AheadRightIcon from 'lucide-static/icons/arrow-up-right.svg';
import ArrivedIcon from 'lucide-static/icons/circle-check.svg';
import LeftIcon from 'lucide-static/icons/corner-up-left.svg';
import RightIcon from 'lucide-static/icons/corner-up-right.svg';
import DestinationIcon from 'lucide-static/icons/flag.svg';
import BehindIcon from 'lucide-static/icons/undo-2.svg';
import StopIcon from 'lucide-static/icons/x.svg';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {brandColors} from '../../../assets/colors/colors';
import {useIsLargeText} from '../../../context/useFontScale';
import {useStoreDispatch} from '../../../redux/hooks/storeHooks';
import {setDestination} from '../../../redux/slices/arSlice';
import {useDistanceFormatter} from '../../../utils/useDistanceFormatter';
import AppText from '../../Reusable/AppText';
import Icon from '../../Reusable/Icon';
import IconButton from '../../Reusable/IconButton';
import type {Guidance} from '../hooks/useGuidance';
import Panel from './Panel';

const DIRECTION_ICONS = {
  ahead: AheadIcon,
  aheadLeft: AheadLeftIcon,
  aheadRight: AheadRightIcon,
  left: LeftIcon,
  right: RightIcon,
  behind: BehindIcon,
};

type GuidanceCardProps = {guidance: Guidance; isCompact: boolean};

const GuidanceCard = ({
  guidance: {title, distanceM, bearing, hasArrived},
  isCompact,
}: GuidanceCardProps) => {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  const formatDistance = useDistanceFormatter();
  const isLargeText = useIsLargeText();
  const color = brandColors.onHighlight;

  const describeProgress = () => {
    if (hasArrived) {
      return {icon: ArrivedIcon, text: t('camera.guidance.arrived')};
    }
    if (distanceM === null) {
      return {icon: DestinationIcon, text: t('camera.guidance.noFix')};
    }
    const distance = formatDistance(distanceM);
    if (!bearing) {
      return {icon: DestinationIcon, text: distance};
    }
    const direction = t(`common.direction.${bearing.direction}`);
    return {
      icon: DIRECTION_ICONS[bearing.direction],
      text: t('common.distanceAndDirection', {distance, direction}),
      shortText: distance,
    };
  };
  const {icon, text, shortText = text} = describeProgress();

  return (
    <Panel
      testID="guidance-card"
      style={[styles.card, hasArrived && styles.arrived]}
      contentStyle={styles.content}>
      <Icon source={icon} size={28} color={color} />
      <View
        accessible
        role="summary"
        aria-label={`${title}, ${text}`}
        style={styles.lines}>
        {/* With large text the amber plate names the destination, and the arrow gives the side. */}
        {!isLargeText && (
          <AppText
            variant={isCompact ? 'smallStrong' : 'heading'}
            color={color}
            numberOfLines={2}
            style={styles.title}>
            {title}
          </AppText>
        )}
        <AppText
          variant={isCompact ? 'captionStrong' : 'smallStrong'}
          color={color}
          isNumeric>
          {isLargeText ? shortText : text}
        </AppText>
      </View>
      <IconButton
        icon={StopIcon}
        label={t('camera.guidance.stop')}
        color={color}
        onPress={() => dispatch(setDestination(null))}
      />
    </Panel>
  );
};

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    borderWidth: 0,
    backgroundColor: brandColors.highlight,
  },
  arrived: {backgroundColor: brandColors.statusOk},
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 10,
    paddingVertical: 7,
  },
  lines: {flex: 1, marginLeft: 8},
  title: {fontWeight: '800'},
});

export default memo(GuidanceCard);
