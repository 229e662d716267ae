import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {brandColors} from '../../assets/colors/colors';
import NumberPlate from '../Reusable/NumberPlate';

/** Repeats the native launch screen, so that the change between them is not seen. */
const Splash = () => {
  const {t} = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('launch.loading')}
      style={styles.splash}>
      <NumberPlate text="17" height={112} />
    </View>
  );
};

const styles = StyleSheet.create({
  splash: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: brandColors.plate,
  },
});

export default Splash;
