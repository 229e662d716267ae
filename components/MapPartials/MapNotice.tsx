import CloseIcon from 'lucide-static/icons/x.svg';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useIsLargeText} from '../../context/useFontScale';
import AppText from '../Reusable/AppText';
import Button from '../Reusable/Button';
import type {IconSource} from '../Reusable/Icon';
import IconBadge from '../Reusable/IconBadge';
import IconButton from '../Reusable/IconButton';
import MapCard from './MapCard';

export type MapNoticeContent = {
  icon: IconSource;
  message: string;
  action?: {label: string; onPress(): void};
};

type MapNoticeProps = {notices: MapNoticeContent[]};

/** Shows the first notice that the user has not closed. */
const MapNotice = ({notices}: MapNoticeProps) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();
  const [closedMessages, setClosedMessages] = useState<string[]>([]);
  const notice = notices.find(({message}) => !closedMessages.includes(message));
  if (!notice) {
    return null;
  }

  return (
    <MapCard style={styles.card}>
      {!isLargeText && (
        <View style={styles.icon}>
          <IconBadge icon={notice.icon} size={36} />
        </View>
      )}
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}>
        <AppText
          variant={isLargeText ? 'caption' : 'smallStrong'}
          aria-live="polite">
          {notice.message}
        </AppText>
        {notice.action && (
          <Button
            {...notice.action}
            variant="secondary"
            isCompact
            style={styles.action}
          />
        )}
      </ScrollView>
      <IconButton
        icon={CloseIcon}
        label={t('map.notice.dismiss')}
        color={colors.textMuted}
        onPress={() => setClosedMessages([...closedMessages, notice.message])}
        style={styles.closeButton}
      />
    </MapCard>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexShrink: 1,
    maxHeight: '45%',
    marginTop: 8,
    paddingLeft: 12,
  },
  icon: {marginTop: 12, marginRight: 12},
  content: {flexGrow: 1, justifyContent: 'center', gap: 8, paddingVertical: 11},
  action: {alignSelf: 'flex-start', maxWidth: '100%'},
  closeButton: {marginVertical: 8, marginRight: 2},
});

export default MapNotice;
