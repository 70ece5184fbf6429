-- Up Migration

-- Unlogged, so that neither table reaches the write-ahead log or a replica.
CREATE UNLOGGED TABLE daily_salt (
  day date PRIMARY KEY,
  salt bytea NOT NULL
);

-- The columns are those that rate-limiter-flexible expects.
CREATE UNLOGGED TABLE rate_counters (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE token_spend (
  day date PRIMARY KEY,
  tokens bigint NOT NULL
);
