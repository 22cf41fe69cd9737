/**
 * Step N takes the user's database from format N - 1 to format N. Released steps never change:
 * add one, with a fixture of the new format beside those in test/fixtures.
 */
export const MIGRATIONS = [
  `CREATE TABLE settings (name TEXT PRIMARY KEY, value);
   CREATE TABLE favourites (lexemeId INT PRIMARY KEY, addedAt TEXT);
   CREATE TABLE recents (lexemeId INT PRIMARY KEY, query TEXT, at TEXT);
   CREATE TABLE decks (id TEXT PRIMARY KEY, title TEXT, createdAt TEXT);
   CREATE TABLE deckWords (deckId TEXT, lexemeId INT, position INT, PRIMARY KEY (deckId, lexemeId));
   CREATE TABLE cards (
     lexemeId INT, direction TEXT, box INT, dueAt TEXT, lapses INT, reviews INT, lastGrade TEXT,
     PRIMARY KEY (lexemeId, direction)
   );
   CREATE TABLE days (day TEXT PRIMARY KEY, reviews INT, introduced INT);
   CREATE TABLE reviews (id TEXT PRIMARY KEY, lexemeId INT, direction TEXT, grade TEXT, at TEXT, day TEXT);
   CREATE INDEX reviewsByWord ON reviews (lexemeId);
   CREATE TABLE setAside (source TEXT NOT NULL, row TEXT NOT NULL);`,
];

export const FORMAT = MIGRATIONS.length;
