import type { MigrationManifest } from 'redux-persist';

/** Raise this, and add a migration, whenever the shape of a released state changes. */
export const STORE_VERSION = 1;

/** Each entry converts the previous version's state to the version of its key. */
export const migrations: MigrationManifest = {};
