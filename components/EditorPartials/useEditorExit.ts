import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';

type Exit = {navigate(): void; isConfirmed: boolean};

/** Defers any navigation away from unsaved changes until it is confirmed. */
export const useEditorExit = (hasUnsavedChanges: boolean) => {
  const navigation = useNavigation();
  const [exit, setExit] = useState<Exit | null>(null);

  // A confirmed exit is final, so that a double tap navigates once.
  const startExit = (nextExit: Exit) =>
    setExit(current => (current?.isConfirmed ? current : nextExit));

  const requestExit = (navigate: () => void) =>
    startExit({navigate, isConfirmed: !hasUnsavedChanges});

  usePreventRemove(hasUnsavedChanges && !exit?.isConfirmed, ({data}) =>
    requestExit(() => navigation.dispatch(data.action)),
  );

  // The navigation can pass only after usePreventRemove has rendered with false.
  useEffect(() => {
    if (exit?.isConfirmed) {
      exit.navigate();
    }
  }, [exit]);

  return {
    needsConfirmation: exit?.isConfirmed === false,
    /** For a navigation with side effects, which a cancelled exit must not have. */
    requestExit,
    confirmExit: () => exit && startExit({...exit, isConfirmed: true}),
    cancelExit: () => setExit(null),
    /** Goes back without a confirmation. */
    closeEditor: () =>
      startExit({navigate: navigation.goBack, isConfirmed: true}),
  };
};
