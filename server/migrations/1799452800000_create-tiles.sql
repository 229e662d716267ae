-- Up Migration

CREATE TABLE tiles (
  x integer NOT NULL,
  y integer NOT NULL,
  -- The reply's JSON, gzipped.
  body bytea NOT NULL,
  -- The towns whose survey points are in the body.
  town_ids text[] COLLATE "C" NOT NULL,
  PRIMARY KEY (y, x)
);

-- The body is compressed already.
ALTER TABLE tiles ALTER COLUMN body SET STORAGE EXTERNAL;

-- An import looks up each town, and with fastupdate each lookup would scan the pending list.
CREATE INDEX tiles_town_ids ON tiles USING gin (town_ids) WITH (fastupdate = off);

-- Runs of tiles that lie wholly inside an imported extract. A covered tile
-- without data has no row in tiles.
CREATE TABLE osm_coverage (
  y integer NOT NULL,
  min_x integer NOT NULL,
  max_x integer NOT NULL,
  PRIMARY KEY (y, min_x, max_x)
);

CREATE FUNCTION is_osm_covered(tile_x integer, tile_y integer) RETURNS boolean
LANGUAGE sql STABLE AS $$
  SELECT EXISTS (
    SELECT FROM osm_coverage WHERE y = tile_y AND tile_x BETWEEN min_x AND max_x
  )
$$;

-- Down Migration

DROP FUNCTION is_osm_covered;
DROP TABLE osm_coverage, tiles;
