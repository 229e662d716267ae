import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../../../context/useFontScale';
import {useAnnouncement} from '../../../utils/useAnnouncement';
import AppText from '../../Reusable/AppText';
import Button from '../../Reusable/Button';
import Divider from '../../Reusable/Divider';

type FailureMessageProps = {
  message: string;
  /** Null when there is nothing to press. */
  action: {actionLabel: string; resolve(): void} | null;
};

/** Why the pipeline stopped. It is announced, because iOS has no live regions. */
const FailureMessage = ({message, action}: FailureMessageProps) => {
  const isLargeText = useIsLargeText();
  useAnnouncement(message);

  return (
    <View style={styles.container}>
      <Divider />
      <AppText variant={isLargeText ? 'caption' : 'small'}>{message}</AppText>
      {action && (
        <Button label={action.actionLabel} isCompact onPress={action.resolve} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({container: {gap: 8, marginTop: 6}});

export default FailureMessage;
