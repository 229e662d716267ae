import {useMemo, type Ref} from 'react';
import {ScrollView, StyleSheet, View, type ScrollViewProps} from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {brandColors} from '../../assets/colors/colors';

const OVERSCROLL_HEIGHT = 1000;

type HeaderScrollViewProps = ScrollViewProps & {ref?: Ref<ScrollView>};

/**
 * For content that starts with a gradient header. It scrolls below the light
 * status bar, which keeps the header's colour, so its top inset is 0.
 */
const HeaderScrollView = ({
  children,
  ...scrollViewProps
}: HeaderScrollViewProps) => {
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(() => ({...insets, top: 0}), [insets]);

  return (
    <>
      <View style={[styles.headerFill, {height: insets.top}]} />
      <ScrollView {...scrollViewProps}>
        <View style={[styles.headerFill, styles.overscroll]} />
        <SafeAreaInsetsContext value={contentInsets}>
          {children}
        </SafeAreaInsetsContext>
      </ScrollView>
    </>
  );
};

const styles = StyleSheet.create({
  headerFill: {backgroundColor: brandColors.headerStart},
  overscroll: {height: OVERSCROLL_HEIGHT, marginTop: -OVERSCROLL_HEIGHT},
});

export default HeaderScrollView;
