// expo-sqlite's synchronous calls, on a real SQLite database. `globalThis.phoneDisk` puts it in a file.
const Sqlite = require('better-sqlite3');

exports.openDatabaseSync = () => {
  const db = (globalThis.phoneSqlite = new Sqlite(globalThis.phoneDisk ?? ':memory:'));
  return {
    execSync: (sql) => db.exec(sql),
    runSync: (sql, ...values) => db.prepare(sql).run(...values),
    getFirstSync: (sql, ...values) => db.prepare(sql).get(...values) ?? null,
    isInTransactionSync: () => db.inTransaction,
  };
};
