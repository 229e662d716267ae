import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../Reusable/AppText';

type DetailRowProps = {
  label: string;
  /** A string is set in the value style. */
  value: ReactNode;
  /** Shown below, at full width. */
  explanation?: string;
};

const DetailRow = ({label, value, explanation}: DetailRowProps) => (
  <View style={styles.container}>
    <View style={styles.row}>
      <AppText isMuted style={styles.text}>
        {label}
      </AppText>
      {typeof value === 'string' ? (
        <AppText variant="bodyStrong" style={styles.text}>
          {value}
        </AppText>
      ) : (
        value
      )}
    </View>
    {explanation ? (
      <AppText variant="small" isMuted>
        {explanation}
      </AppText>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  container: {
    gap: 2,
    paddingVertical: 8,
  },
  row: {
    minHeight: 28,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 2,
  },
  text: {maxWidth: '100%'},
});

export default DetailRow;
