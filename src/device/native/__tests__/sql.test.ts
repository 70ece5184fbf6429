import * as fs from '@dr.pogodin/react-native-fs';
import { NativeModules, Platform } from 'react-native';
import { sampleJourney } from '../../../../dev/samples';
import { createSqliteModule } from '../../../../dev/testing/sqliteModule';
import { createDatabase } from '../../../storage/database';
import { readLibrary } from '../../../storage/library';
import { search } from '../../../storage/search';
import { journeyTable } from '../../../storage/tables';
import { nativeSql } from '../sql';

const mockDisk = new Set<string>();
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/data/user/0/app/files',
  LibraryDirectoryPath: '/Library',
  exists: async path => mockDisk.has(path),
  unlink: jest.fn(async path => mockDisk.delete(path)),
}));

// The library's own JavaScript runs. Its native half is played as its sources read.
describe.each([
  ['ios', '/Library/LocalDatabase/temavia.db'],
  ['android', '/data/user/0/app/databases/temavia.db'],
])('on %s', (platform, file) => {
  let events;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
    mockDisk.clear();
    events = [];
    const later =
      answer =>
      (...args) =>
        setTimeout(answer, 1, ...args);
    NativeModules.SQLite = {
      open: later((_, succeed) => succeed(mockDisk.add(file))),
      close: later((_, succeed) => succeed(events.push('close'))),
      delete: later((_, succeed, fail) =>
        mockDisk.delete(file) ? succeed() : fail('No such database'),
      ),
      backgroundExecuteSqlBatch: later(({ executes }, succeed) => {
        events.push(...executes.map(({ sql }) => sql));
        succeed(executes.map(() => ({ type: 'success', result: {} })));
      }),
    };
  });

  test('destroy waits for queued writes, refuses later ones, and leaves no journal', async () => {
    await nativeSql.open();
    mockDisk.add(`${file}-journal`).add(`${file}-wal`);
    const queued = ['first', 'second'].map(sql => nativeSql.write([{ sql }]));
    const destroyed = nativeSql.destroy();
    await expect(nativeSql.write([{ sql: 'late' }])).rejects.toThrow(
      'not open',
    );
    await Promise.all([...queued, destroyed]);
    expect(mockDisk.size).toBe(0);

    await nativeSql.open();
    await nativeSql.destroy();
    expect(events.filter(event => /^[a-z]/.test(event))).toEqual([
      'first',
      'second',
      'close',
      'close',
    ]);
  });

  test('a database that is already gone is no error', async () => {
    await expect(nativeSql.destroy()).resolves.toBeUndefined();
  });

  test('a database that stays is an error, whatever the library says', async () => {
    mockDisk.add(file);
    NativeModules.SQLite.delete = (_, succeed) => succeed();
    jest.mocked(fs.unlink).mockRejectedValueOnce(new Error('EIO'));
    await expect(nativeSql.destroy()).rejects.toThrow('EIO');
  });

  describe('with SQLite behind it', () => {
    const journey = sampleJourney({ topic: '水路 🌊', region: '' });
    let db;

    beforeEach(async () => {
      NativeModules.SQLite = createSqliteModule();
      db = createDatabase(nativeSql);
      await db.open();
      await db.write([journeyTable.insert(journey)]);
    });

    afterEach(() => nativeSql.destroy());

    test('rows come back as written, however the platform binds numbers', async () => {
      await db.write([journeyTable.insert({ ...journey, topic: 'ignored' })]);
      await db.open();

      const { entries } = await readLibrary(db, journey.startDate, 20);
      expect(entries).toEqual([{ journey, stops: [] }]);
      const { groups } = await search(db, { query: '🌊' });
      expect(groups).toMatchObject([{ found: [{ id: journey.id }] }]);
    });

    test('a full disk is named, although the rollback fails after it', async () => {
      await db.read('PRAGMA max_page_count = 1');
      const large = { ...journey, id: 'large', topic: 'x'.repeat(100_000) };

      await expect(
        db.write([journeyTable.insert(large)]),
      ).rejects.toMatchObject({ reason: 'storageFull' });

      await db.write([journeyTable.remove(journey.id)]);
      expect(await journeyTable.select(db)).toEqual([]);
    });
  });
});
