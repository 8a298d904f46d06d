-- Originals are never served, since they may hold EXIF data.
CREATE TABLE pictures (
  hash text COLLATE "C" PRIMARY KEY,
  bytes bytea NOT NULL
);

CREATE TABLE picture_renditions (
  hash text COLLATE "C" NOT NULL REFERENCES pictures ON DELETE CASCADE,
  width integer NOT NULL,
  bytes bytea NOT NULL,
  PRIMARY KEY (hash, width)
);

-- Pictures are compressed already.
ALTER TABLE pictures ALTER bytes SET STORAGE EXTERNAL;
ALTER TABLE picture_renditions ALTER bytes SET STORAGE EXTERNAL;
