import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, radii} from '../../assets/tokens';
import {useTheme} from '../../context/ThemeContext';
import {openLink} from '../../utils/openLink';
import AppText from '../Reusable/AppText';
import Touchable from '../Reusable/Touchable';
import MapboxWordmark from './MapboxWordmark';

const LINK_URLS = {
  mapbox: 'https://www.mapbox.com/about/maps',
  openStreetMap: 'https://www.openstreetmap.org/copyright',
  improve: 'https://apps.mapbox.com/feedback/',
};

const MAPBOX_LINKS = ['mapbox', 'openStreetMap', 'improve'] as const;
const OUTLINE_MAP_LINKS = ['openStreetMap'] as const;

/** Apple's or Google's logo, which must stay visible, takes the left of this strip. */
const LOGO_STRIP_HEIGHT = 24;

type MapAttributionProps = {isMapbox: boolean};

const MapAttribution = ({isMapbox}: MapAttributionProps) => {
  const {t} = useTranslation();
  const {colors} = useTheme();

  return (
    <>
      <View testID="map-attribution" style={styles.links}>
        {(isMapbox ? MAPBOX_LINKS : OUTLINE_MAP_LINKS).map(name => (
          <Touchable
            key={name}
            role="link"
            onPress={() => openLink(LINK_URLS[name])}
            style={styles.link}>
            <View style={[styles.pill, {backgroundColor: colors.surface}]}>
              <AppText
                variant="caption"
                isMuted
                maxFontSizeMultiplier={1}
                style={styles.text}>
                {t(`map.attribution.${name}`)}
              </AppText>
            </View>
          </Touchable>
        ))}
      </View>
      {isMapbox && (
        <View style={styles.logoStrip}>
          <MapboxWordmark />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  links: {flexDirection: 'row', gap: 2, pointerEvents: 'box-none'},
  link: {flexShrink: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
  pill: {paddingHorizontal: 4, paddingVertical: 1, borderRadius: radii.pill},
  // The largest size at which the three links fit a 320 dp screen.
  text: {fontSize: 11},
  logoStrip: {
    height: LOGO_STRIP_HEIGHT,
    alignItems: 'center',
    pointerEvents: 'none',
  },
});

export default memo(MapAttribution);
