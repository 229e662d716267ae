import MapIcon from 'lucide-static/icons/map.svg';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {useTheme} from '../../context/ThemeContext';
import {useCachedTiles} from '../../context/useCachedTiles';
import {getDensestTileKeys} from '../../domain/offline/areaSummary';
import type {OfflineArea} from '../../models/offlineArea';
import OutlineShapes from '../MapPartials/OutlineShapes';
import Icon from '../Reusable/Icon';
import {useCacheIndex} from './useCacheIndex';

const SIZE = {width: 72, height: 72};
const ZOOM = 17;

type AreaThumbnailProps = {area: OfflineArea};

/** A piece of the area's densest tile. */
const AreaThumbnail = ({area}: AreaThumbnailProps) => {
  const {colors, isDark} = useTheme();
  const tiles = useCachedTiles(
    getDensestTileKeys(area.tileKeys, useCacheIndex(), 1),
  );

  const map = useMemo(() => {
    const points = tiles.flatMap(tile => tile.points);
    const center = points.at(Math.floor(points.length / 2));
    return (
      center && (
        <Svg {...SIZE}>
          <OutlineShapes
            tiles={tiles}
            camera={{center, zoom: ZOOM}}
            size={SIZE}
            isDark={isDark}
          />
        </Svg>
      )
    );
  }, [tiles, isDark]);

  return (
    <View
      aria-hidden
      style={[styles.frame, {backgroundColor: colors.accentTint}]}>
      {map ?? <Icon source={MapIcon} size={28} color={colors.accent} />}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    ...SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    overflow: 'hidden',
  },
});

export default AreaThumbnail;
