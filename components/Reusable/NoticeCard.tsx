import {StyleSheet} from 'react-native';
import {radii} from '../../assets/tokens';
import {useAnnouncement} from '../../utils/useAnnouncement';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import type {IconSource} from './Icon';
import IconBadge from './IconBadge';

export type Notice = {
  icon: IconSource;
  title: string;
  message: string;
  actionLabel: string;
  onAction(): void;
};

/** Explains a state of the app and offers the one action that follows from it. */
const NoticeCard = ({icon, title, message, actionLabel, onAction}: Notice) => {
  useAnnouncement(title);

  return (
    <Card style={styles.card}>
      <IconBadge icon={icon} size={64} />
      <AppText role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText isMuted isCentered>
        {message}
      </AppText>
      <Button label={actionLabel} onPress={onAction} style={styles.button} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    alignItems: 'center',
    gap: 8,
    padding: 22,
    paddingTop: 28,
    borderRadius: radii.sheet,
  },
  title: {marginTop: 4},
  button: {alignSelf: 'stretch', marginTop: 12},
});

export default NoticeCard;
