-- Search also looks past the punctuation that phone keyboards substitute, the dotted letters of
-- loanwords, and the space that a name such as عبد الله may or may not have.
CREATE OR REPLACE FUNCTION search_key(input text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN btrim(replace(lower(translate(
  regexp_replace(
    normalize(input, NFKD),
    '[\u0300-\u036f\u0610-\u061a\u061c\u0640\u064b-\u065f\u0670\u06d6-\u06ed\u200b-\u200f\u202a-\u202e\u2066-\u2069]',
    '', 'g'),
  'ةىٱیکہەڤپچ٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹’‘“”«»‐–—،؛؟',
  'هيايكههفبج01234567890123456789''''""""---,;?')), 'عبد ', 'عبد'));
--> statement-breakpoint
UPDATE users SET name = name WHERE search <> left(search_key(name), 600);
--> statement-breakpoint
UPDATE projects SET name = name WHERE search <> left(search_key(name), 600);
--> statement-breakpoint
UPDATE tasks SET title = title WHERE search <> left(search_key(title), 600);
--> statement-breakpoint
-- Of tags that only now count as the same, one takes the new key and the others keep theirs.
UPDATE assets SET tag = tag WHERE id IN (
  SELECT DISTINCT ON (fresh) id FROM assets, left(search_key(tag), 600) fresh
  ORDER BY fresh, tag_key = fresh DESC);
