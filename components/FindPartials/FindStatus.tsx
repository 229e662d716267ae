import LoadFailedIcon from 'lucide-static/icons/cloud-off.svg';
import NoAddressesIcon from 'lucide-static/icons/map-pin.svg';
import NoLocationIcon from 'lucide-static/icons/navigation-off.svg';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useAnnouncement} from '../../utils/useAnnouncement';
import AppText from '../Reusable/AppText';
import Button from '../Reusable/Button';
import IconBadge from '../Reusable/IconBadge';

const ICON_SIZE = 56;

/** Null shows a spinner. */
const STATUS_ICONS = {
  locating: null,
  noLocation: NoLocationIcon,
  loading: null,
  loadFailed: LoadFailedIcon,
  noAddresses: NoAddressesIcon,
};

type FindStatusProps = {
  status: keyof typeof STATUS_ICONS;
  /** A cause that the user can remove. It replaces the status's own message. */
  problem?: {message: string; actionLabel: string; resolve(): void};
};

/** Says why there is nothing to search, and what to do. */
const FindStatus = ({status, problem}: FindStatusProps) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const icon = STATUS_ICONS[status];
  const title = t(`find.${status}.title`);
  useAnnouncement(title);

  return (
    <View style={styles.container}>
      {icon ? (
        <IconBadge icon={icon} size={ICON_SIZE} />
      ) : (
        <ActivityIndicator
          aria-hidden
          size="large"
          color={colors.accent}
          style={styles.spinner}
        />
      )}
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText isMuted isCentered>
        {problem?.message ?? t(`find.${status}.message`)}
      </AppText>
      {problem && (
        <Button
          label={problem.actionLabel}
          onPress={problem.resolve}
          style={styles.button}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {alignItems: 'center', gap: 8, paddingTop: 24},
  spinner: {height: ICON_SIZE},
  button: {alignSelf: 'stretch', marginTop: 8},
});

export default FindStatus;
