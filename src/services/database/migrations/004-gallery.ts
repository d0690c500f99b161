export const GALLERY = `
CREATE TABLE upload_jobs (
    id TEXT PRIMARY KEY,
    photo_id TEXT NOT NULL UNIQUE REFERENCES photos ON DELETE CASCADE,
    state TEXT NOT NULL DEFAULT 'queued'
        CHECK (state IN ('queued', 'uploading', 'pending', 'approved', 'rejected', 'failed')),
    attempts INTEGER NOT NULL DEFAULT 0,
    last_error TEXT,
    next_try_at INTEGER DEFAULT 0,
    owner_id TEXT,
    remote_post_id TEXT
) STRICT;
CREATE INDEX jobs_due ON upload_jobs (next_try_at) WHERE next_try_at IS NOT NULL;
CREATE INDEX jobs_by_state ON upload_jobs (state);

-- Uploads that were stopped half way, so the server has to be told to erase what it got.
CREATE TABLE withdrawals (post_id TEXT PRIMARY KEY) STRICT;
CREATE TRIGGER upload_stopped AFTER DELETE ON upload_jobs WHEN old.owner_id IS NOT NULL AND old.remote_post_id IS NULL
BEGIN INSERT INTO withdrawals VALUES (old.id); END;

CREATE TABLE gallery_owner (id TEXT PRIMARY KEY) STRICT;
CREATE TABLE gallery_posts (id TEXT PRIMARY KEY, read_at INTEGER NOT NULL, post TEXT NOT NULL) STRICT;
CREATE TABLE gallery_lists (
    post_id TEXT NOT NULL REFERENCES gallery_posts ON DELETE CASCADE,
    list TEXT NOT NULL,
    UNIQUE (post_id, list)
) STRICT;
CREATE TABLE like_marks (
    post_id TEXT PRIMARY KEY REFERENCES gallery_posts ON DELETE CASCADE,
    liked_at TEXT NOT NULL
) STRICT;
CREATE TABLE reported_posts (post_id TEXT PRIMARY KEY) STRICT;

-- The subject is one of the keeper's posts, or 'total'.
CREATE TABLE like_tallies (
    subject TEXT PRIMARY KEY,
    likes INTEGER NOT NULL,
    liked INTEGER NOT NULL DEFAULT 0,
    shown INTEGER NOT NULL DEFAULT 0,
    seen INTEGER NOT NULL DEFAULT 0
) STRICT;
CREATE TRIGGER tally_changed AFTER UPDATE OF likes ON like_tallies WHEN new.subject <> 'total'
BEGIN UPDATE like_tallies SET likes = max(0, likes + new.likes - old.likes) WHERE subject = 'total'; END;
-- The keeper's own like is no news to them.
CREATE TRIGGER own_like_changed AFTER UPDATE OF liked ON like_tallies WHEN new.liked <> old.liked
BEGIN
    UPDATE like_tallies SET shown = max(0, shown + new.liked - old.liked), seen = max(0, seen + new.liked - old.liked)
    WHERE subject IN (new.subject, 'total');
END;
CREATE TRIGGER tally_removed AFTER DELETE ON like_tallies
BEGIN
    UPDATE like_tallies
    SET likes = max(0, likes - old.likes), shown = max(0, shown - old.shown), seen = max(0, seen - old.seen)
    WHERE subject = 'total';
END;
`;
