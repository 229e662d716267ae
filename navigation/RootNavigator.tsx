import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {StyleSheet, View} from 'react-native';
import SheetHost from '../components/Sheets/SheetHost';
import {useTheme} from '../context/ThemeContext';
import {useStoreSelector} from '../redux/hooks/storeHooks';
import BookmarkEditorScreen from '../screens/BookmarkEditorScreen';
import CreditsScreen from '../screens/CreditsScreen';
import MemoEditorScreen from '../screens/MemoEditorScreen';
import OfflineAreasScreen from '../screens/OfflineAreasScreen';
import PaywallScreen from '../screens/PaywallScreen';
import PermissionsScreen from '../screens/PermissionsScreen';
import WelcomeScreen from '../screens/WelcomeScreen';
import type {RootStackParamList} from './routes';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const RootNavigator = () => {
  const {colors, isDark} = useTheme();
  const isWelcomeComplete = useStoreSelector(
    state => state.launch.isWelcomeComplete,
  );
  const isSheetOpen = useStoreSelector(state => state.sheet.isOpen);
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: {...DefaultTheme.colors, background: colors.background},
  };

  return (
    <NavigationContainer theme={navigationTheme}>
      <View
        style={styles.screens}
        aria-hidden={isSheetOpen}
        collapsable={false}>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          {isWelcomeComplete ? (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              {/* Not a native modal, which would cover the toasts. */}
              <Stack.Screen
                name="Paywall"
                component={PaywallScreen}
                options={{animation: 'slide_from_bottom'}}
              />
              <Stack.Screen
                name="BookmarkEditor"
                component={BookmarkEditorScreen}
              />
              <Stack.Screen name="MemoEditor" component={MemoEditorScreen} />
              <Stack.Screen
                name="OfflineAreas"
                component={OfflineAreasScreen}
              />
              <Stack.Screen name="Credits" component={CreditsScreen} />
            </>
          ) : (
            <>
              <Stack.Screen name="Welcome" component={WelcomeScreen} />
              <Stack.Screen name="Permissions" component={PermissionsScreen} />
            </>
          )}
        </Stack.Navigator>
      </View>
      <SheetHost />
    </NavigationContainer>
  );
};

const styles = StyleSheet.create({screens: {flex: 1}});

export default RootNavigator;
