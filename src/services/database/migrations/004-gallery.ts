export const GALLERY = `
CREATE TABLE upload_jobs (
    id TEXT PRIMARY KEY,
    photo_id TEXT NOT NULL UNIQUE REFERENCES photos ON DELETE CASCADE,
    state TEXT NOT NULL DEFAULT 'queued'
        CHECK (state IN ('queued', 'uploading', 'pending', 'approved', 'rejected', 'failed')),
    attempts INTEGER NOT NULL DEFAULT 0,
    last_error TEXT,
    remote_post_id TEXT
) STRICT;

CREATE TABLE like_marks (post_id TEXT PRIMARY KEY, liked_at TEXT NOT NULL) STRICT;
`;
