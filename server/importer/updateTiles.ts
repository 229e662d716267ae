import type {Client} from 'pg';
import {formatTileKey, type TileIndex} from '../../domain/geo/tiles';
import {compareIds} from '../../domain/osm/osmElement';
import type {OsmData} from '../../domain/osm/readOsmElements';
import type {AddressPoint} from '../../models/addressPoint';
import type {Tile} from '../../models/tile';
import {getTownId} from '../survey/surveyPoint';
import {decodeTileBody, encodeTileBody} from '../tileBody';

/** A tile's data by source. Each importer changes only its own layer. */
export type TileLayers = {osm: OsmData; survey: AddressPoint[]};

export type TileUpdate = TileIndex & {
  updateLayers(stored: TileLayers, isOsmCovered: boolean): TileLayers;
};

type StoredRow = {body: Buffer | null; isOsmCovered: boolean};

const readLayers = async (body: Buffer | null): Promise<TileLayers> => {
  const {
    points = [],
    outlines = [],
    streets = [],
  } = body ? await decodeTileBody(body) : {};
  return {
    osm: {
      points: points.filter(({source}) => source === 'osm'),
      outlines,
      streets,
    },
    survey: points.filter(({source}) => source === 'survey'),
  };
};

/** Sorted, so that equal data gives an equal body. Null when the tile is empty. */
const encodeLayers = (
  index: TileIndex,
  {osm, survey}: TileLayers,
  isOsmCovered: boolean,
) => {
  const sources: Tile['sources'] = isOsmCovered ? ['osm'] : [];
  const tile: Tile = {
    tileKey: formatTileKey(index),
    sources: survey.length > 0 ? [...sources, 'survey'] : sources,
    points: [...osm.points, ...survey].sort(compareIds),
    outlines: osm.outlines.toSorted(compareIds),
    streets: osm.streets.toSorted(compareIds),
  };
  const itemCount =
    tile.points.length + tile.outlines.length + tile.streets.length;
  return itemCount > 0 ? encodeTileBody(tile) : null;
};

const applyUpdate = async (
  update: TileUpdate,
  {body, isOsmCovered}: StoredRow,
) => {
  const layers = update.updateLayers(await readLayers(body), isOsmCovered);
  return {
    body: await encodeLayers(update, layers, isOsmCovered),
    townIds: [...new Set(layers.survey.map(getTownId))].join(),
  };
};

/** Reads, updates and writes a batch of tiles. A tile that becomes empty is deleted. */
export const updateTiles = async (
  client: Client,
  updates: TileUpdate[],
): Promise<void> => {
  const indexColumns = [updates.map(({x}) => x), updates.map(({y}) => y)];
  const stored = await client.query<StoredRow>(
    `SELECT body, is_osm_covered(x, y) AS "isOsmCovered"
     FROM unnest($1::integer[], $2::integer[]) WITH ORDINALITY AS batch (x, y, ordinal)
     LEFT JOIN tiles USING (x, y)
     ORDER BY ordinal`,
    indexColumns,
  );
  const rows = await Promise.all(
    updates.map((update, index) => applyUpdate(update, stored.rows[index])),
  );
  await client.query(
    `WITH batch (x, y, body, town_ids) AS (
       SELECT * FROM unnest($1::integer[], $2::integer[], $3::bytea[], $4::text[])
     ), deleted AS (
       DELETE FROM tiles WHERE (x, y) IN (SELECT x, y FROM batch WHERE body IS NULL)
     )
     INSERT INTO tiles (x, y, body, town_ids)
     SELECT x, y, body, string_to_array(town_ids, ',') FROM batch WHERE body IS NOT NULL
     ON CONFLICT (y, x) DO UPDATE SET body = excluded.body, town_ids = excluded.town_ids`,
    [
      ...indexColumns,
      rows.map(({body}) => body),
      rows.map(({townIds}) => townIds),
    ],
  );
};
