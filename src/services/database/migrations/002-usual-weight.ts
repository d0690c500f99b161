export const USUAL_WEIGHT = `
ALTER TABLE birds ADD COLUMN sex TEXT CHECK (sex IN ('female', 'male'));
ALTER TABLE birds ADD COLUMN growing INTEGER NOT NULL DEFAULT 0 CHECK (growing IN (0, 1));
ALTER TABLE birds ADD COLUMN grown_on TEXT CHECK (grown_on IS date(grown_on, '+0 days'));
ALTER TABLE birds ADD COLUMN chosen_usuals TEXT NOT NULL DEFAULT '[]' CHECK (json_type(chosen_usuals) = 'array');
ALTER TABLE settings ADD COLUMN reminder_time TEXT CHECK (reminder_time IS strftime('%H:%M', reminder_time));
ALTER TABLE settings ADD COLUMN derived_version INTEGER NOT NULL DEFAULT 0;

-- Derived from entries, so that no screen has to replay years of weights.
CREATE TABLE weighings (
    bird_id TEXT NOT NULL REFERENCES birds ON DELETE CASCADE,
    date TEXT NOT NULL,
    streak INTEGER NOT NULL,
    judged TEXT NOT NULL,
    PRIMARY KEY (bird_id, date)
) STRICT, WITHOUT ROWID;
`;
