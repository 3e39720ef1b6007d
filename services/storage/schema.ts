import type {SqlDatabase} from '../../models/sql';

const OF_LAYER = 'REFERENCES layers (id) ON DELETE CASCADE';

/** Entry n takes a database from version n to n + 1. Released entries never change. */
const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE layers (
      id TEXT PRIMARY KEY, name TEXT NOT NULL, kind TEXT NOT NULL,
      source TEXT NOT NULL, "order" INTEGER NOT NULL, visible TEXT NOT NULL,
      opacity REAL NOT NULL, style TEXT NOT NULL, timeField TEXT, extent TEXT,
      featureCount INTEGER, status TEXT NOT NULL, error TEXT,
      createdAt TEXT NOT NULL, content TEXT NOT NULL, facts TEXT NOT NULL,
      timing TEXT NOT NULL, revision INTEGER NOT NULL, reload TEXT,
      folder TEXT)`,
    `CREATE TABLE features (
      layerId TEXT NOT NULL ${OF_LAYER}, featureId INTEGER NOT NULL,
      geometry TEXT NOT NULL, props TEXT NOT NULL, appearances TEXT,
      PRIMARY KEY (layerId, featureId))`,
    `CREATE TABLE measurements (
      id TEXT PRIMARY KEY ${OF_LAYER}, type TEXT NOT NULL,
      vertices TEXT NOT NULL, lengthM REAL NOT NULL, areaM2 REAL)`,
    `CREATE TABLE csvMappings (
      layerId TEXT PRIMARY KEY ${OF_LAYER}, latCol TEXT, lonCol TEXT,
      regionField TEXT, regionType TEXT,
      placed INTEGER NOT NULL, failed INTEGER NOT NULL)`,
    `CREATE TABLE markers (
      id TEXT PRIMARY KEY, lat REAL NOT NULL, lon REAL NOT NULL,
      name TEXT NOT NULL, note TEXT NOT NULL, createdAt TEXT NOT NULL)`,
    `CREATE TABLE catalogs (
      id TEXT PRIMARY KEY, name TEXT NOT NULL,
      entries TEXT NOT NULL, portals TEXT NOT NULL)`,
    `CREATE TABLE shares (
      id TEXT PRIMARY KEY, url TEXT NOT NULL,
      createdAt TEXT NOT NULL, snapshot TEXT NOT NULL)`,
    'CREATE TABLE draftEdits (step INTEGER PRIMARY KEY, edit TEXT NOT NULL)',
    'CREATE TABLE appState (name TEXT PRIMARY KEY, value TEXT NOT NULL)',
  ],
];

export const migrate = async (db: SqlDatabase): Promise<void> => {
  const [{user_version: version}] = await db.all<{user_version: number}>(
    'PRAGMA user_version',
  );
  if (version > MIGRATIONS.length) {
    throw new Error(
      'Your data was saved by a newer FieldGlobe. Update the app to open it; nothing has been changed.',
    );
  }
  if (version < MIGRATIONS.length) {
    const steps = MIGRATIONS.slice(version).flat();
    await db.write(
      [...steps, `PRAGMA user_version = ${MIGRATIONS.length}`].map(sql => ({
        sql,
      })),
    );
  }
};
