import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState, type ReactNode} from 'react';
import {StyleSheet, View, type ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SCREEN_MARGIN} from '../../assets/tokens';
import {useKeyboardHeight} from '../../utils/useKeyboardHeight';
import Card from '../Reusable/Card';
import CurvedHeader from '../Reusable/CurvedHeader';
import HeaderScrollView from '../Reusable/HeaderScrollView';

const CARD_GAP = 12;

type EditorLayoutProps = {
  title: string;
  subtitle: string;
  summary: ReactNode;
  details: ReactNode;
  footer: ReactNode;
  /** The form. It is scrolled to the top when the keyboard opens. */
  children: ReactNode;
};

const EditorLayout = ({
  title,
  subtitle,
  summary,
  details,
  footer,
  children,
}: EditorLayoutProps) => {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const scrollView = useRef<ScrollView>(null);
  const [formTop, setFormTop] = useState(0);

  useEffect(() => {
    if (keyboardHeight > 0) {
      scrollView.current?.scrollTo({y: formTop - CARD_GAP});
    }
  }, [keyboardHeight, formTop]);

  return (
    <HeaderScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      style={{marginBottom: keyboardHeight}}
      contentContainerStyle={{paddingBottom: insets.bottom}}>
      <CurvedHeader
        title={title}
        subtitle={subtitle}
        onBack={navigation.goBack}
        hasOverlappingCard
      />
      <Card style={[styles.section, styles.card]}>{summary}</Card>
      <Card
        style={[styles.section, styles.card]}
        onLayout={event => setFormTop(event.nativeEvent.layout.y)}>
        {children}
      </Card>
      <Card style={[styles.section, styles.card, styles.details]}>
        {details}
      </Card>
      <View style={styles.section}>{footer}</View>
    </HeaderScrollView>
  );
};

const styles = StyleSheet.create({
  section: {marginHorizontal: SCREEN_MARGIN, marginBottom: CARD_GAP},
  card: {gap: 10, padding: 16},
  details: {paddingTop: 6},
});

export default EditorLayout;
