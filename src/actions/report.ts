import { throwIfAborted } from '../domain/abort';
import { nowInstant } from '../domain/dates';
import { newId } from '../domain/ids';
import { reportRequest } from '../domain/report';
import { reportReplacement } from '../storage/reports';
import { readStudy } from '../storage/study';
import { journeyTable } from '../storage/tables';
import type { Runtime } from './runtime';

export const reportJobKey = (journeyId: string) => `report:${journeyId}`;

/** An earlier report is replaced only once a valid new one has arrived. */
export function generateReport(app: Runtime, journeyId: string) {
  return app.jobs.run(
    { key: reportJobKey(journeyId), journeyId, needsConnection: true },
    async signal => {
      // Dated from before the record is read, so a note added meanwhile counts as newer.
      const generatedAt = nowInstant();
      const study = await readStudy(app.db, journeyId);
      if (!study || study.record.length === 0) return;

      const lang = app.settings.getState().nativeLang;
      const reply = await app.services.api.writeReport(
        reportRequest(study, study.record, lang),
        signal,
      );
      throwIfAborted(signal);
      const report = {
        ...reply,
        id: study.report?.id ?? newId(),
        journeyId,
        lang,
        recordSize: study.record.length,
        generatedAt,
      };
      await app.db.withWriteLock(async write => {
        if (await journeyTable.find(app.db, journeyId))
          await write(reportReplacement(report));
      });
    },
  );
}
