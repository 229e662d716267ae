import DownIcon from 'lucide-static/icons/chevron-down.svg';
import LeftIcon from 'lucide-static/icons/chevron-left.svg';
import RightIcon from 'lucide-static/icons/chevron-right.svg';
import UpIcon from 'lucide-static/icons/chevron-up.svg';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {brandColors} from '../../../assets/colors/colors';
import {radii, shadows} from '../../../assets/tokens';
import type {ScreenEdge} from '../../../domain/guidance';
import Icon from '../../Reusable/Icon';
import NumberPlate from '../../Reusable/NumberPlate';

const ICONS = {left: LeftIcon, right: RightIcon, top: UpIcon, bottom: DownIcon};
const PLATE_HEIGHT = 38;

type EdgeArrowProps = {edge: ScreenEdge; plateText: string};

/** Always at mid-height, where no panel covers it. */
const EdgeArrow = ({edge, plateText}: EdgeArrowProps) => {
  const {t} = useTranslation();

  return (
    <View
      accessible
      role="img"
      aria-label={t(`camera.guidance.edge.${edge}`)}
      style={[styles.arrow, edge === 'left' ? styles.left : styles.right]}>
      <NumberPlate text={plateText} height={PLATE_HEIGHT} variant="highlight" />
      <Icon source={ICONS[edge]} size={28} color={brandColors.onHighlight} />
    </View>
  );
};

const styles = StyleSheet.create({
  arrow: {
    position: 'absolute',
    top: '50%',
    marginTop: -PLATE_HEIGHT / 2,
    alignItems: 'center',
    padding: 2,
    borderRadius: radii.button - 3,
    backgroundColor: brandColors.highlight,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  left: {left: 6, flexDirection: 'row-reverse'},
  right: {right: 6, flexDirection: 'row'},
});

export default EdgeArrow;
