export const NOTE_SEARCH = `
-- One bird's notes side by side: in the table they lie scattered among every other bird's days.
CREATE INDEX notes_of_bird ON entries (bird_id, date, note_folded) WHERE note_folded <> '';
`;
