import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SCREEN_MARGIN} from '../../assets/tokens';
import ThemeProvider from '../../context/ThemeProvider';
import NoticeCard, {type Notice} from './NoticeCard';

type NoticeOverlayProps = Notice & {backgroundColor: string};

/** Covers its parent with a centred NoticeCard. */
const NoticeOverlay = ({backgroundColor, ...notice}: NoticeOverlayProps) => {
  const insets = useSafeAreaInsets();
  const paddingVertical = Math.max(insets.top, insets.bottom) + SCREEN_MARGIN;

  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, {backgroundColor}]}
      contentContainerStyle={[styles.content, {paddingVertical}]}
      alwaysBounceVertical={false}>
      {/* The card keeps the app's theme inside AR View's camera theme. */}
      <ThemeProvider>
        <NoticeCard {...notice} />
      </ThemeProvider>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SCREEN_MARGIN,
  },
});

export default NoticeOverlay;
