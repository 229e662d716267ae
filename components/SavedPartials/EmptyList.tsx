import {useNavigation} from '@react-navigation/native';
import CameraIcon from 'lucide-static/icons/scan.svg';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SCREEN_MARGIN} from '../../assets/tokens';
import AppText from '../Reusable/AppText';
import Button from '../Reusable/Button';
import AimingIllustration from '../WelcomePartials/AimingIllustration';

/** Illustration width over window height. It leaves room for the button at 568 dp. */
const ILLUSTRATION_RATIO = 0.27;

type EmptyListProps = {message: string};

const EmptyList = ({message}: EmptyListProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {height} = useWindowDimensions();

  return (
    <View style={styles.container}>
      <AimingIllustration width={height * ILLUSTRATION_RATIO} />
      <AppText variant="heading" isCentered style={styles.message}>
        {message}
      </AppText>
      <Button
        label={t('saved.openCamera')}
        icon={CameraIcon}
        onPress={() => navigation.navigate('Tabs', {screen: 'Camera'})}
        style={styles.button}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 0.8,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 18,
    padding: SCREEN_MARGIN,
  },
  message: {width: '100%'},
  button: {maxWidth: '100%', paddingHorizontal: 26},
});

export default EmptyList;
