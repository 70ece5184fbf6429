-- Up Migration

-- Every row below belongs to one imported file, and is replaced with it.
-- There are no foreign keys, whose checks would double the time of an import.
CREATE TABLE sources (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  name text NOT NULL UNIQUE,
  origin text NOT NULL,
  cities integer NOT NULL DEFAULT 0,
  places integer NOT NULL DEFAULT 0
);

CREATE TABLE cities (
  source_id integer NOT NULL,
  geoname_id integer NOT NULL,
  name text NOT NULL,
  -- Untagged names whose script shows their language, as {"ko": "…"}.
  script_names json NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  country_code text NOT NULL,
  region_code text COLLATE "C" NOT NULL,
  population integer NOT NULL,
  -- The population's logarithm, raised for a capital or a famous city.
  prominence real NOT NULL
);
CREATE INDEX ON cities (geoname_id);
CREATE INDEX ON cities (lat, lon);

CREATE TABLE city_keys (
  -- Null for a key that joins a translation to a city of another source.
  source_id integer,
  geoname_id integer NOT NULL,
  key text COLLATE "C" NOT NULL,
  is_main boolean NOT NULL,
  -- The names that give this key, separated by tabs.
  spellings text NOT NULL,
  -- The city's prominence, less a penalty for a name that few would use.
  weight real NOT NULL
);
CREATE INDEX ON city_keys (key);
-- A short prefix is answered from large cities, without reading the villages.
CREATE INDEX ON city_keys (key) WHERE weight >= 6.5;
CREATE INDEX ON city_keys (key) WHERE weight >= 5.5 AND weight < 6.5;
CREATE INDEX ON city_keys (key) WHERE weight >= 4.5 AND weight < 5.5;

CREATE TABLE regions (
  source_id integer NOT NULL,
  code text COLLATE "C" NOT NULL,
  geoname_id integer,
  name text NOT NULL
);
CREATE INDEX ON regions (code);

CREATE TABLE translations (
  source_id integer NOT NULL,
  geoname_id integer NOT NULL,
  lang text NOT NULL,
  name text NOT NULL,
  key text COLLATE "C" NOT NULL,
  preference smallint NOT NULL
);
CREATE INDEX ON translations (geoname_id);

-- One row for each key of each place, so that a look-up needs no join.
CREATE TABLE place_keys (
  source_id integer NOT NULL,
  key text COLLATE "C" NOT NULL,
  name text NOT NULL,
  -- The name that gives this key, where it is not the place's main name.
  alias text,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  rank real NOT NULL
);
CREATE INDEX ON place_keys (key, lat, lon);

-- Down Migration

DROP TABLE place_keys, translations, regions, city_keys, cities, sources;
