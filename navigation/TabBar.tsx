import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import SavedIcon from 'lucide-static/icons/bookmark.svg';
import MapIcon from 'lucide-static/icons/map.svg';
import CameraIcon from 'lucide-static/icons/scan.svg';
import SettingsIcon from 'lucide-static/icons/settings.svg';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View, type ViewProps} from 'react-native';
import {cameraColors} from '../assets/colors/colors';
import {TAB_BAR_HEIGHT} from '../assets/tokens';
import AppText from '../components/Reusable/AppText';
import Icon from '../components/Reusable/Icon';
import Touchable from '../components/Reusable/Touchable';
import {useTheme} from '../context/ThemeContext';
import {useIsLargeText} from '../context/useFontScale';

const BORDER_WIDTH = 1;

/** VoiceOver announces "tab" only inside a `tabbar`, a role that Android rejects. */
const TAB_LIST_ROLE = Platform.select<ViewProps>({
  ios: {accessibilityRole: 'tabbar'},
  default: {role: 'tablist'},
});

const TABS = [
  {name: 'Camera', icon: CameraIcon},
  {name: 'Saved', icon: SavedIcon},
  {name: 'Map', icon: MapIcon},
  {name: 'Settings', icon: SettingsIcon},
] as const;

const CAMERA_TAB_COLORS = {
  ...cameraColors,
  surface: cameraColors.background,
  border: cameraColors.background,
};

const TabBar = ({state, navigation, insets}: BottomTabBarProps) => {
  const {t} = useTranslation();
  const theme = useTheme();
  const isLargeText = useIsLargeText();
  const selectedName = state.routes[state.index].name;
  const colors = selectedName === 'Camera' ? CAMERA_TAB_COLORS : theme.colors;

  return (
    <View
      {...TAB_LIST_ROLE}
      collapsable={false}
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      ]}>
      {TABS.map(({name, icon}) => {
        const isSelected = name === selectedName;
        const color = isSelected ? colors.accent : colors.textMuted;
        const label = t(`common.tabs.${name}`);
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            aria-label={label}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}>
            <Icon source={icon} size={isLargeText ? 30 : 24} color={color} />
            {!isLargeText && (
              <AppText variant="captionStrong" color={color} numberOfLines={1}>
                {label}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', borderTopWidth: BORDER_WIDTH},
  tab: {
    flex: 1,
    height: TAB_BAR_HEIGHT - BORDER_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});

export default TabBar;
