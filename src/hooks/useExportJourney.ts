import { useTranslation } from 'react-i18next';
import { exportJourney } from '../actions/exportJourney';
import { useAction } from './useAction';

export function useExportJourney() {
  const { t } = useTranslation();
  return useAction((app, journeyId: string) =>
    exportJourney(app, journeyId, t),
  );
}
