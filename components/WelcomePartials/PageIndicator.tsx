import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';
import PageDot from './PageDot';

type PageIndicatorProps = {
  pageCount: number;
  pageIndex: number;
  pagePosition: SharedValue<number>;
};

const PageIndicator = ({
  pageCount,
  pageIndex,
  pagePosition,
}: PageIndicatorProps) => {
  const {t} = useTranslation();

  return (
    <View
      accessible
      role="img"
      aria-label={t('welcome.pageNumber', {page: pageIndex + 1, pageCount})}
      style={styles.indicator}>
      {Array.from({length: pageCount}, (_, index) => (
        <PageDot key={index} pageIndex={index} pagePosition={pagePosition} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({indicator: {flexDirection: 'row', gap: 7}});

export default PageIndicator;
