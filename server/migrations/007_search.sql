-- The terms under which a colourway is found. The server makes them, so they don't depend on the cluster's locale.
CREATE TABLE search_documents (
  colourway_id integer PRIMARY KEY,
  -- Of the rules that made the terms.
  version integer NOT NULL,
  -- Of the texts that the terms were made from, so that a change of price or stock leaves them alone.
  fingerprint uuid NOT NULL,
  terms tsvector NOT NULL
);
CREATE INDEX search_documents_terms ON search_documents USING gin (terms);
CREATE INDEX ON search_documents (version);

-- Every term that a document has had. A rare double does no harm, whereas a unique key would make writers wait for
-- each other.
CREATE TABLE search_words (
  stem text COLLATE "C" NOT NULL,
  mark text COLLATE "C" NOT NULL,
  -- As the catalogue writes the word. Both are NULL for a term that no typing error is corrected to.
  spelling text,
  typo_keys text[] COLLATE "C"
);
CREATE INDEX ON search_words (stem, mark);
CREATE INDEX search_words_typo_keys ON search_words USING gin (typo_keys) WHERE typo_keys IS NOT NULL;
