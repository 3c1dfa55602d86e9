CREATE EXTENSION IF NOT EXISTS pg_trgm;
--> statement-breakpoint
-- Text as search compares it. Decomposing splits a hamza or an accent from its letter; marks,
-- tatweel and direction marks then go, and the remaining letter variants and digits are unified.
CREATE FUNCTION search_key(input text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN lower(translate(
  regexp_replace(
    normalize(input, NFKD),
    '[\u0300-\u036f\u0610-\u061a\u061c\u0640\u064b-\u065f\u0670\u06d6-\u06ed\u200b-\u200f\u202a-\u202e\u2066-\u2069]',
    '', 'g'),
  'ةىٱیکہە٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹’',
  'هيايكهه01234567890123456789'''));
--> statement-breakpoint
-- A LIKE pattern that finds the typed text anywhere, with % and _ as plain characters.
CREATE FUNCTION search_pattern(typed text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN '%' || regexp_replace(search_key(typed), '([%_\\])', '\\\1', 'g') || '%';
