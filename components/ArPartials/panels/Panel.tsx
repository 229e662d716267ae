import type {ReactNode} from 'react';
import {
  ScrollView,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {cameraColors} from '../../../assets/colors/colors';
import {radii} from '../../../assets/tokens';

/** Keeps a panel's edge visible on a dark picture. */
export const PANEL_BORDER = {
  borderWidth: StyleSheet.hairlineWidth,
  borderColor: cameraColors.border,
};

type PanelProps = {
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
};

/** As tall as its content; it scrolls when large text leaves it less room. */
const Panel = ({style, contentStyle, testID, children}: PanelProps) => (
  <ScrollView
    testID={testID}
    style={[styles.panel, style]}
    contentContainerStyle={contentStyle}
    bounces={false}
    indicatorStyle="white">
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  panel: {
    ...PANEL_BORDER,
    flexGrow: 0,
    borderRadius: radii.panel,
    backgroundColor: cameraColors.surface,
  },
});

export default Panel;
