import type {ComponentType, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {brandColors} from '../../assets/colors/colors';
import AppText from '../Reusable/AppText';
import {CANVAS_SIZE, type IllustrationProps} from './IllustrationCanvas';
import {SKY_CURVE_HEIGHT} from './WelcomeBackdrop';

export const WELCOME_MARGIN = 28;

/** Below this width the display size would set a title in four lines. */
const MIN_DISPLAY_TITLE_WIDTH = 360;

type WelcomePageProps = {
  width: number;
  skyHeight: number;
  illustration: ComponentType<IllustrationProps>;
  title: string;
  /** Hides a page that is scrolled out of view from screen readers. */
  isHidden?: boolean;
  children: ReactNode;
};

const WelcomePage = ({
  width,
  skyHeight,
  illustration: Illustration,
  title,
  isHidden,
  children,
}: WelcomePageProps) => {
  const paddingTop = useSafeAreaInsets().top + 8;
  const availableHeight = skyHeight - paddingTop - SKY_CURVE_HEIGHT;
  const illustrationWidth = Math.min(
    width - 2 * WELCOME_MARGIN,
    (availableHeight * CANVAS_SIZE.width) / CANVAS_SIZE.height,
  );

  return (
    <View aria-hidden={isHidden} style={{width}}>
      <View style={[styles.sky, {height: skyHeight, paddingTop}]}>
        <Illustration width={illustrationWidth} />
      </View>
      <ScrollView
        persistentScrollbar
        style={styles.textArea}
        contentContainerStyle={styles.texts}>
        <AppText
          role="heading"
          variant={width < MIN_DISPLAY_TITLE_WIDTH ? 'title' : 'display'}
          color={brandColors.onHeader}>
          {title}
        </AppText>
        {children}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  sky: {alignItems: 'center', justifyContent: 'center', paddingBottom: 8},
  textArea: {flex: 1, marginTop: 8},
  texts: {gap: 12, paddingTop: 24, paddingHorizontal: WELCOME_MARGIN},
});

export default WelcomePage;
