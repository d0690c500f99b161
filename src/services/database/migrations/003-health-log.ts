export const HEALTH_LOG = `
ALTER TABLE entries ADD COLUMN signs TEXT NOT NULL DEFAULT '[]' CHECK (json_type(signs) = 'array');
ALTER TABLE entries ADD COLUMN passed_signs TEXT NOT NULL DEFAULT '[]' CHECK (json_type(passed_signs) = 'array');
ALTER TABLE entries ADD COLUMN events TEXT NOT NULL DEFAULT '[]' CHECK (json_type(events) = 'array');
-- Derived: SQLite itself ignores letter case in ASCII only.
ALTER TABLE entries ADD COLUMN note_folded TEXT NOT NULL DEFAULT '';
UPDATE settings SET derived_version = 0;
`;
