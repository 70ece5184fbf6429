import assert from 'node:assert';

/** The columns that change only at the learner's word. */
const GUARDED = {
  journeys: [],
  days: ['journeyId'],
  stops: ['journeyId', 'visited'],
  reflections: ['journeyId', 'body'],
  translations: ['journeyId', 'saved'],
  photoQuestions: ['journeyId', 'answer'],
  reports: ['journeyId'],
};
const ALSO_READ = {
  stops: ['placeName'],
  reflections: ['updatedAt'],
  photoQuestions: ['question', 'imagePath', 'thumbnailPath'],
  reports: ['generatedAt'],
};

/** The fake camera's JPEGs. */
export const WHOLE_PHOTO = { imagePath: '1200x1600', thumbnailPath: '240x320' };

/**
 * The model. It sees every commit, so it judges each state that a kill could leave.
 * What an action acknowledges must have been committed, and what was committed may go
 * or change only under the licence of an action that is under way.
 */
export function createLedger({ sql, files }) {
  const perTable = () =>
    Object.fromEntries(Object.keys(GUARDED).map(table => [table, []]));
  const everStored = perTable();
  const licences = new Set<(change) => boolean>();

  function demandLicence(change) {
    if (![...licences].some(allows => allows(change)))
      assert.fail(`Nobody asked for ${JSON.stringify(change)}`);
  }

  function judge(table, before, after) {
    for (const row of before) {
      const next = after.find(({ id }) => id === row.id);
      if (!next) demandLicence({ table, row, gone: true });
      for (const column of next ? GUARDED[table] : []) {
        if (next[column] !== row[column])
          demandLicence({ table, row, column, next });
      }
    }
  }

  const ledger = {
    rows: perTable(),
    licences,

    wasStored: (table, fields) =>
      everStored[table].some(row =>
        Object.keys(fields).every(column => row[column] === fields[column]),
      ),

    acknowledge(table, fields) {
      assert(
        ledger.wasStored(table, fields),
        `Acknowledged, but never stored in ${table}: ${JSON.stringify(fields)}`,
      );
    },

    async allowing(allows, action) {
      const licence = change => allows(change);
      licences.add(licence);
      try {
        return await action();
      } finally {
        licences.delete(licence);
      }
    },

    async checkCommit(statements) {
      const text = statements.map(statement => statement.sql).join();
      const mayCascade = text.includes('DELETE');
      const rows = { ...ledger.rows };
      for (const table of Object.keys(rows)) {
        if (!mayCascade && !text.includes(table)) continue;
        const columns = ['id', ...GUARDED[table], ...(ALSO_READ[table] ?? [])];
        rows[table] = await sql.read(
          `SELECT ${columns.join()} FROM ${table} ORDER BY rowid`,
          [],
        );
        judge(table, ledger.rows[table], rows[table]);
        everStored[table].push(...rows[table]);
      }
      ledger.rows = rows;

      const [orphan] = await sql.read('PRAGMA foreign_key_check', []);
      assert(!orphan, `A row is orphaned: ${JSON.stringify(orphan)}`);
      const places = rows.stops.map(stop => stop.journeyId + stop.placeName);
      assert(new Set(places).size === places.length, 'A stop is doubled');
    },

    checkFiles() {
      for (const photo of ledger.rows.photoQuestions) {
        for (const [path, whole] of Object.entries(WHOLE_PHOTO)) {
          const size = files.contents.get(photo[path])?.length;
          assert(size === whole.length, 'A row lacks its file');
        }
      }
    },

    forgetRows: () => void (ledger.rows = perTable()),
  };
  return ledger;
}
