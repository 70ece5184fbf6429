import { groupConversations } from '../domain/conversations';
import type { Translation } from '../domain/entities';
import type { Database } from './database';
import { filedUnder } from './record';
import { translationTable } from './tables';

const OLDEST_FIRST = 'ORDER BY createdAt, rowid';
const NEWEST_FIRST = 'ORDER BY createdAt DESC, rowid DESC';
const USUAL_REACH = 50;

/** Oldest first. */
export async function readLatestTranslations(
  db: Database,
  journeyId: string | null,
  limit: number,
): Promise<Translation[]> {
  const { where, args } = filedUnder(journeyId);
  const clauses = `WHERE ${where} ${NEWEST_FIRST} LIMIT ${limit}`;
  return (await translationTable.select(db, clauses, args)).reverse();
}

/** Newest first. A null `journeyId` is Unfiled, and none at all is every phrase. */
export function readPhrases(
  db: Database,
  { journeyId, limit }: { journeyId?: string | null; limit: number },
): Promise<Translation[]> {
  const filed = journeyId === undefined ? null : filedUnder(journeyId);
  return translationTable.select(
    db,
    `WHERE saved = 1 ${filed ? `AND ${filed.where}` : ''} ${NEWEST_FIRST} LIMIT ${limit}`,
    filed?.args,
  );
}

/** The whole conversation that a turn is part of, read outwards from that turn. */
export async function readConversation(
  db: Database,
  translationId: string,
): Promise<[Translation, ...Translation[]] | null> {
  const turn = await translationTable.find(db, translationId);
  if (!turn) return null;
  const { where, args } = filedUnder(turn.journeyId);
  const neighbours = (clauses: string) =>
    translationTable.select(db, `WHERE ${where} AND ${clauses}`, [
      ...args,
      turn.createdAt,
    ]);

  for (let reach = USUAL_REACH; ; reach *= 4) {
    const [before, after] = await Promise.all([
      neighbours(`createdAt < ? ${NEWEST_FIRST} LIMIT ${reach}`),
      neighbours(`createdAt >= ? ${OLDEST_FIRST} LIMIT ${reach}`),
    ]);
    const found = groupConversations([...before.reverse(), ...after]).find(
      turns => turns.some(({ id }) => id === translationId),
    );
    if ((found ?? after).length < reach) return found ?? null;
  }
}
