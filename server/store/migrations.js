// Applied in name order. A released migration is never edited: add another.
import { Migrator } from 'kysely';

const required = (column) => column.notNull();
const key = (column) => column.primaryKey();

// Each `record` is the JSON that the API serves; the other columns exist to be searched.
async function createTables(db) {
  await db.schema
    .createTable('results')
    .addColumn('date', 'text', required)
    .addColumn('station_id', 'text', required)
    .addColumn('fingerprint', 'text')
    .addColumn('record', 'text', required)
    .addPrimaryKeyConstraint('results_key', ['date', 'station_id'])
    .execute();
  await db.schema.createIndex('results_by_fingerprint').on('results').column('fingerprint').execute();
  await db.schema
    .createTable('vietlott_draws')
    .addColumn('game', 'text', required)
    .addColumn('draw_no', 'integer', required)
    .addColumn('date', 'text', required)
    .addColumn('record', 'text', required)
    .addPrimaryKeyConstraint('vietlott_draws_key', ['game', 'draw_no'])
    .execute();
  await db.schema.createIndex('vietlott_by_date').on('vietlott_draws').columns(['game', 'date']).execute();
  await db.schema
    .createTable('earlier_versions')
    .addColumn('draw', 'text', required)
    .addColumn('revision', 'bigint', required)
    .addColumn('record', 'text', required)
    .addPrimaryKeyConstraint('earlier_versions_key', ['draw', 'revision'])
    .execute();
  for (const inbox of ['feedback', 'diagnostics']) {
    await db.schema
      .createTable(inbox)
      .addColumn('position', 'bigint', key)
      .addColumn('id', 'text', (column) => column.unique())
      .addColumn('record', 'text', required)
      .execute();
  }
  await db.schema
    .createTable('counters')
    .addColumn('name', 'text', key)
    .addColumn('value', 'bigint', required)
    .execute();
  await db
    .insertInto('counters')
    .values(['draws', 'feedback', 'diagnostics'].map((name) => ({ name, value: 0 })))
    .execute();
}

const MIGRATIONS = {
  '001-create-tables': { up: createTables },
};

export async function migrate(db) {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  if (/previously executed migration .* is missing/.test(error.message))
    throw new Error('the database was written by a newer release; upgrade lottery-scanner', { cause: error });
  throw error;
}
