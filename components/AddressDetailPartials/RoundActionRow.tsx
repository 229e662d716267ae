import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../../context/useFontScale';

type RoundActionRowProps = {children: ReactNode};

const RoundActionRow = ({children}: RoundActionRowProps) => {
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.actions, !isLargeText && styles.row]}>{children}</View>
  );
};

const styles = StyleSheet.create({
  actions: {gap: 8},
  row: {flexDirection: 'row'},
});

export default RoundActionRow;
