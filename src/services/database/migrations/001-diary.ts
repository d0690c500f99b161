export const DIARY = `
CREATE TABLE birds (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
    species_id TEXT,
    birth_date TEXT CHECK (birth_date IS date(birth_date, '+0 days')),
    avatar_file TEXT UNIQUE,
    archived INTEGER NOT NULL DEFAULT 0 CHECK (archived IN (0, 1)),
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
) STRICT;

CREATE TABLE entries (
    id TEXT PRIMARY KEY,
    bird_id TEXT NOT NULL REFERENCES birds ON DELETE CASCADE,
    date TEXT NOT NULL CHECK (date IS date(date, '+0 days')),
    weight_tenths INTEGER CHECK (weight_tenths BETWEEN 10 AND 200000),
    condition TEXT CHECK (condition IN ('good', 'fair', 'poor')),
    song_level TEXT CHECK (song_level IN ('silent', 'some', 'lots')),
    food_tenths INTEGER CHECK (food_tenths BETWEEN 0 AND 10000),
    note TEXT NOT NULL DEFAULT '' CHECK (length(note) <= 2000),
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    UNIQUE (bird_id, date)
) STRICT;

CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    entry_id TEXT NOT NULL REFERENCES entries ON DELETE CASCADE,
    file TEXT NOT NULL UNIQUE,
    taken_at TEXT NOT NULL,
    shared INTEGER NOT NULL DEFAULT 0 CHECK (shared IN (0, 1))
) STRICT;
CREATE INDEX photos_of_entry ON photos (entry_id, taken_at);

CREATE TRIGGER four_photos_at_most AFTER INSERT ON photos
WHEN (SELECT count(*) FROM photos WHERE entry_id = new.entry_id) > 4
BEGIN SELECT raise(ABORT, 'An entry holds four photos at most'); END;

CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    theme_color TEXT NOT NULL DEFAULT 'blue'
        CHECK (theme_color IN ('blue', 'violet', 'coral', 'orange', 'amber', 'green', 'teal', 'pink')),
    gradient INTEGER NOT NULL DEFAULT 1 CHECK (gradient IN (0, 1)),
    appearance TEXT NOT NULL DEFAULT 'system' CHECK (appearance IN ('system', 'light', 'dark')),
    locale TEXT,
    weight_unit TEXT NOT NULL DEFAULT 'auto' CHECK (weight_unit IN ('auto', 'g', 'kg')),
    auto_share INTEGER NOT NULL DEFAULT 0 CHECK (auto_share IN (0, 1)),
    widget_bird_id TEXT REFERENCES birds ON DELETE SET NULL,
    chosen_bird_id TEXT REFERENCES birds ON DELETE SET NULL,
    last_backup_at TEXT
) STRICT;
INSERT INTO settings (id) VALUES (1);

CREATE TABLE drafts (
    bird_id TEXT NOT NULL REFERENCES birds ON DELETE CASCADE,
    date TEXT NOT NULL,
    form TEXT NOT NULL CHECK (json_valid(form)),
    PRIMARY KEY (bird_id, date)
) STRICT;

-- Photo files that no row holds: about to be written, or discarded and waiting to be erased.
CREATE TABLE loose_files (file TEXT PRIMARY KEY, discarded INTEGER NOT NULL) STRICT;

CREATE TRIGGER photo_held AFTER INSERT ON photos
BEGIN DELETE FROM loose_files WHERE file = new.file; END;
CREATE TRIGGER photo_discarded AFTER DELETE ON photos
BEGIN INSERT INTO loose_files VALUES (old.file, 1) ON CONFLICT DO UPDATE SET discarded = 1; END;
CREATE TRIGGER avatar_held AFTER INSERT ON birds
BEGIN DELETE FROM loose_files WHERE file = new.avatar_file; END;
CREATE TRIGGER avatar_discarded AFTER DELETE ON birds WHEN old.avatar_file IS NOT NULL
BEGIN INSERT INTO loose_files VALUES (old.avatar_file, 1) ON CONFLICT DO UPDATE SET discarded = 1; END;
CREATE TRIGGER avatar_replaced AFTER UPDATE OF avatar_file ON birds WHEN old.avatar_file IS NOT new.avatar_file
BEGIN
    DELETE FROM loose_files WHERE file IN (new.avatar_file, old.avatar_file);
    INSERT INTO loose_files SELECT old.avatar_file, 1 WHERE old.avatar_file IS NOT NULL;
END;
`;
