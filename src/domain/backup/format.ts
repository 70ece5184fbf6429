import { z } from 'zod';

export const BACKUP_FORMAT = 'temavia-backup';
export const BACKUP_VERSION = 1;
export const BACKUP_MIME_TYPE = 'application/zip';
export const MANIFEST_ENTRY = 'temavia.json';

export const rowsEntry = (table: string, part: number) =>
  `rows/${table}-${part}.json`;

/** Sizes count unpacked bytes. They keep a backup within a plain zip, without Zip64. */
export const BACKUP_LIMITS = {
  /** On Android, the file library cannot read from a position past 2 GiB. */
  totalBytes: 2_000_000_000,
  /** Rows are restored in one commit, so all of them are in memory together. */
  rowBytes: 100_000_000,
  entryBytes: 10_000_000,
  entries: 60_000,
};

/** What every version's manifest starts from. */
export const identitySchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().min(1),
});

export const manifestSchema = identitySchema.extend({
  createdAt: z.iso.datetime(),
  rowCounts: z.record(z.string(), z.int().min(0)),
  /** Files that rows name, but that the phone no longer had. */
  lostPhotos: z.array(z.string()),
});
export type Manifest = z.infer<typeof manifestSchema>;

export type BackupProblem =
  | 'foreign'
  | 'truncated'
  | 'damaged'
  | 'newer'
  | 'unsafePath'
  | 'oversized'
  | 'repacked';

/** Something is wrong with the file, rather than with the phone. */
export class BackupRefusal extends Error {
  constructor(readonly problem: BackupProblem) {
    super(problem);
  }
}

export function refuseUnless(
  holds: unknown,
  problem: BackupProblem,
): asserts holds {
  if (!holds) throw new BackupRefusal(problem);
}
