CREATE EXTENSION IF NOT EXISTS pg_trgm;
--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS unaccent;
--> statement-breakpoint
-- Lowercase words without accents, apostrophes or other punctuation. "P.S." becomes "ps".
-- Chinese and Japanese have no spaces, so each of their characters becomes a word.
CREATE FUNCTION normalize_search_text(input text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN btrim(regexp_replace(
  regexp_replace(
    regexp_replace(
      replace(lower(unaccent('unaccent', normalize(input, NFC))), '&', ' and '),
      '[''`]|(?<=\m[a-z])\.(?=[a-z]\M)', '', 'g'),
    '[\u3040-\u30ff\u3400-\u9fff]', ' \& ', 'g'),
  '[^[:alnum:]%_+]+', ' ', 'g'));
--> statement-breakpoint
-- As normalize_search_text, with initials joined: "J. K. Rowling" becomes "jk rowling".
CREATE FUNCTION normalize_search_name(input text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN regexp_replace(normalize_search_text(input), '(?<=\m[a-z]) (?=[a-z]\M)', '', 'g');
--> statement-breakpoint
-- "| jk rowling | mary grandpre |": each name between delimiters.
CREATE FUNCTION build_author_search_key(authors text[]) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (
  SELECT '| ' || coalesce(string_agg(normalize_search_name(name), ' | '), '') || ' |'
  FROM unnest(authors) AS name
);
--> statement-breakpoint
-- "| the hobbit | hobbit | middle earth ": each title between delimiters, also without its leading
-- article and subtitle. The series name has no closing delimiter, so it is never an exact match.
CREATE FUNCTION build_title_search_key(title text, alternative_titles text[], series_name text)
RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (
  SELECT '| ' || string_agg(variant, ' | ' ORDER BY rank, variant) || ' |'
    || coalesce(' ' || normalize_search_text(series_name) || ' ', '')
  FROM (
    SELECT variant, min(title_index * 2 + variant_index) AS rank
    FROM unnest(title || (split_part(title, ': ', 1) || alternative_titles))
        WITH ORDINALITY AS titles (name, title_index),
      normalize_search_text(name) AS key,
      unnest(ARRAY[key, regexp_replace(key, '^(the|an|a) ', '')])
        WITH ORDINALITY AS variants (variant, variant_index)
    GROUP BY variant
  ) AS distinct_variants
);
