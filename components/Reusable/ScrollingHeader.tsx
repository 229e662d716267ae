import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {brandColors} from '../../assets/colors/colors';
import CurvedHeader from './CurvedHeader';

const NO_INSETS = {top: 0, right: 0, bottom: 0, left: 0};
const MAX_OVERSCROLL = 1000;

/** A CurvedHeader as the first child of a scroll view, which a StatusBarFill keeps below the status bar. */
const ScrollingHeader = (props: ComponentProps<typeof CurvedHeader>) => (
  <SafeAreaInsetsContext value={NO_INSETS}>
    <View style={styles.overscroll} />
    <CurvedHeader {...props} />
  </SafeAreaInsetsContext>
);

const styles = StyleSheet.create({
  overscroll: {
    position: 'absolute',
    top: -MAX_OVERSCROLL,
    width: '100%',
    height: MAX_OVERSCROLL,
    backgroundColor: brandColors.headerStart,
  },
});

export default ScrollingHeader;
