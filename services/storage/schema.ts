import type {SqlDatabase, SqlReader, SqlStatement} from '../../models/sql';
import {addFeatureExtras} from './migrations/featureExtras';
import {bundleLargeLayers} from './migrations/largeLayers';
import {addShareKeys} from './migrations/shareKeys';
import {periodsAndPaths} from './migrations/times';
import {vertexRings} from './migrations/vertexRings';

/** A function reads the database as the version before left it, and gives what to write. */
type Step = string | ((db: SqlReader) => Promise<SqlStatement[]>);

const OF_LAYER = 'REFERENCES layers (id) ON DELETE CASCADE';

/** Entry n takes a database from version n to n + 1. Released entries never change. */
const MIGRATIONS: Step[][] = [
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
  [
    'CREATE TABLE walkedVertices (step INTEGER PRIMARY KEY, vertex TEXT NOT NULL)',
    vertexRings,
    addFeatureExtras,
    addShareKeys,
    periodsAndPaths,
    bundleLargeLayers,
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
  for (let from = version; from < MIGRATIONS.length; from++) {
    const statements = await Promise.all(
      MIGRATIONS[from].map(step =>
        typeof step === 'string' ? {sql: step} : step(db),
      ),
    );
    await db.write([
      ...statements.flat(),
      {sql: `PRAGMA user_version = ${from + 1}`},
    ]);
  }
};
