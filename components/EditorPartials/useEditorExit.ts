import {
  CommonActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useEffect, useState} from 'react';

type Exit = {action: NavigationAction; isConfirmed: boolean};

const CONFIRMED_BACK: Exit = {
  action: CommonActions.goBack(),
  isConfirmed: true,
};

/** Holds back any navigation away from unsaved changes until it is confirmed. */
export const useEditorExit = (hasUnsavedChanges: boolean) => {
  const navigation = useNavigation();
  const [exit, setExit] = useState<Exit | null>(null);

  usePreventRemove(hasUnsavedChanges && !exit?.isConfirmed, ({data}) =>
    setExit({action: data.action, isConfirmed: false}),
  );

  // The action can pass only after usePreventRemove has rendered with false.
  useEffect(() => {
    if (exit?.isConfirmed) {
      navigation.dispatch(exit.action);
    }
  }, [exit, navigation]);

  return {
    needsConfirmation: exit?.isConfirmed === false,
    confirmExit: () => setExit(exit && {...exit, isConfirmed: true}),
    cancelExit: () => setExit(null),
    /** Goes back without a confirmation. */
    closeEditor: () => setExit(CONFIRMED_BACK),
  };
};
