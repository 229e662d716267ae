import {act} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform, StyleSheet} from 'react-native';

/** Android emits no `Will` event. */
const emitKeyboardEvents = (transition: 'Show' | 'Hide', height: number) =>
  act(async () => {
    for (const phase of Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did']) {
      DeviceEventEmitter.emit(`keyboard${phase}${transition}`, {
        endCoordinates: {height},
      });
    }
  });

export const showKeyboard = (height: number) =>
  emitKeyboardEvents('Show', height);

export const hideKeyboard = () => emitKeyboardEvents('Hide', 0);

/** The sum of the bottom paddings and margins of the native views around `element`. */
export const getBottomClearance = (element): number => {
  let clearance = 0;
  for (let view = element.parent; view; view = view.parent) {
    if (typeof view.type === 'string') {
      const {paddingBottom = 0, marginBottom = 0} =
        StyleSheet.flatten(view.props.style) ?? {};
      clearance += paddingBottom + marginBottom;
    }
  }
  return clearance;
};
