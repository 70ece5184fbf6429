import { strToU8 } from 'fflate';
import type { TFunction } from 'i18next';
import { exportName } from '../domain/exportName';
import { readStudy } from '../storage/study';
import type { Runtime } from './runtime';
import { studyMarkdown } from './studyMarkdown';

export async function exportJourney(
  app: Runtime,
  journeyId: string,
  t: TFunction,
): Promise<void> {
  const study = await readStudy(app.db, journeyId);
  if (!study) return;
  const { files, shareSheet } = app.services;
  // The file stays until the next launch: on Android the receiving app reads it after sharing returns.
  const path = `scratch/${exportName(study.journey)}`;
  await files.write(
    path,
    strToU8(studyMarkdown(study, t, app.settings.getState().uiLang)),
  );
  await shareSheet.shareFile(path, 'text/markdown');
}
