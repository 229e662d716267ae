import ExternalLinkIcon from 'lucide-static/icons/external-link.svg';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useIsLargeText} from '../../context/useFontScale';
import {openLink} from '../../utils/openLink';
import AppText from '../Reusable/AppText';
import Icon, {type IconSource} from '../Reusable/Icon';
import IconBadge from '../Reusable/IconBadge';
import Touchable from '../Reusable/Touchable';

type DescriptionRowProps = {
  icon: IconSource;
  title: string;
  description: string;
  /** Makes the row a link. */
  url?: string;
};

const DescriptionRow = ({
  icon,
  title,
  description,
  url,
}: DescriptionRowProps) => {
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();

  const content = (
    <View style={[styles.row, !isLargeText && styles.inLine]}>
      {!isLargeText && <IconBadge icon={icon} size={36} borderRadius={10} />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="small" isMuted>
          {description}
        </AppText>
      </View>
      {url !== undefined && (
        <Icon source={ExternalLinkIcon} size={18} color={colors.textMuted} />
      )}
    </View>
  );

  return url === undefined ? (
    content
  ) : (
    <Touchable role="link" onPress={() => openLink(url)}>
      {content}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {gap: 12, padding: 16},
  inLine: {flexDirection: 'row'},
  texts: {flexGrow: 1, flexShrink: 1, gap: 2},
});

export default DescriptionRow;
