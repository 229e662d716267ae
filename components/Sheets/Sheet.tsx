import {useEffect, useRef, type ReactNode, type RefObject} from 'react';
import {Keyboard, StyleSheet, View, type ScrollView} from 'react-native';
import {Modalize} from 'react-native-modalize';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {brandColors} from '../../assets/colors/colors';
import {radii, SCREEN_MARGIN, TRANSITION_MS} from '../../assets/tokens';
import {useTheme} from '../../context/ThemeContext';
import {useStoreDispatch, useStoreSelector} from '../../redux/hooks/storeHooks';
import {closeSheet, removeSheet} from '../../redux/slices/sheetSlice';
import {useKeyboardHeight} from '../../utils/useKeyboardHeight';
import {useLatestCallback} from '../../utils/useLatestCallback';
import {InsideSheetContext} from '../Reusable/Touchable';
import SheetHeader from './SheetHeader';

type SheetProps = {
  /** Shown with a close button. */
  title?: string;
  /** Shown between the title and the close button. */
  titleAccessory?: ReactNode;
  /** Stays in view above the scrolling children. */
  header?: ReactNode;
  /** Otherwise the sheet is as tall as its content. */
  isFullHeight?: boolean;
  hasClearBackdrop?: boolean;
  /** The children scroll to the top whenever this changes. */
  scrollResetKey?: string;
  /**
   * While set, dragging and the backdrop do not close the sheet, and the close
   * and back buttons call this instead. For unsaved text.
   */
  onCloseAttempt?(): void;
  children: ReactNode;
};

const Sheet = ({
  title,
  titleAccessory,
  header,
  isFullHeight,
  hasClearBackdrop,
  scrollResetKey,
  onCloseAttempt,
  children,
}: SheetProps) => {
  const dispatch = useStoreDispatch();
  const {isOpen, requestId} = useStoreSelector(state => state.sheet);
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const animation = {
    timing: {duration: useReducedMotion() ? 0 : TRANSITION_MS},
  };
  const modalize = useRef<Modalize>(null);
  const scrollView = useRef<ScrollView>(null);

  useEffect(() => {
    scrollView.current?.scrollTo({y: 0, animated: false});
  }, [scrollResetKey]);

  useEffect(() => {
    if (isOpen) {
      modalize.current?.open();
    } else {
      modalize.current?.close();
    }
  }, [isOpen]);

  // Modalize keeps the back button handler that it had when it opened.
  const requestClose = useLatestCallback(() => {
    if (onCloseAttempt) {
      onCloseAttempt();
    } else {
      dispatch(closeSheet());
    }
    return true;
  });

  return (
    <View
      style={styles.container}
      aria-modal
      role="dialog"
      onAccessibilityEscape={requestClose}>
      <InsideSheetContext value>
        <Modalize
          ref={modalize}
          contentRef={scrollView as RefObject<ScrollView>}
          adjustToContentHeight={!isFullHeight}
          avoidKeyboardLikeIOS={false}
          closeOnOverlayTap={!onCloseAttempt}
          panGestureEnabled={!onCloseAttempt}
          tapGestureEnabled={false}
          disableScrollIfPossible={false}
          handlePosition="inside"
          modalTopOffset={insets.top}
          openAnimationConfig={animation}
          closeAnimationConfig={animation}
          handleStyle={{backgroundColor: colors.border}}
          overlayStyle={
            hasClearBackdrop ? styles.clearBackdrop : styles.backdrop
          }
          modalStyle={[styles.sheet, {backgroundColor: colors.surface}]}
          // Modalize's KeyboardAvoidingView overwrites a paddingBottom in modalStyle.
          childrenStyle={{
            marginBottom: Math.max(keyboardHeight, insets.bottom),
          }}
          scrollViewProps={{
            contentContainerStyle: styles.content,
            keyboardShouldPersistTaps: 'handled',
          }}
          HeaderComponent={
            <SheetHeader
              title={title}
              accessory={titleAccessory}
              onClose={requestClose}>
              {header}
            </SheetHeader>
          }
          onBackButtonPress={requestClose}
          onClose={Keyboard.dismiss}
          onClosed={() => dispatch(removeSheet(requestId))}>
          {children}
        </Modalize>
      </InsideSheetContext>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {position: 'absolute', inset: 0, overflow: 'hidden'},
  backdrop: {backgroundColor: brandColors.scrim},
  // On Android, a gesture passes through a transparent view whose handlers are
  // disabled, and a long press on the camera would replace an unsaved memo.
  clearBackdrop: {backgroundColor: 'rgba(0, 0, 0, 0.01)'},
  sheet: {borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet},
  content: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: 16},
});

export default Sheet;
