import {useState} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import IntroductionStep from '../components/WelcomePartials/IntroductionStep';
import PermissionsStep from '../components/WelcomePartials/PermissionsStep';
import {useTheme} from '../context/ThemeContext';

const WelcomeScreen = () => {
  const {isDark} = useTheme();
  const [isIntroductionComplete, setIsIntroductionComplete] = useState(false);

  return (
    <View style={styles.screen}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {isIntroductionComplete ? (
        <PermissionsStep />
      ) : (
        <IntroductionStep onComplete={() => setIsIntroductionComplete(true)} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({screen: {flex: 1}});

export default WelcomeScreen;
