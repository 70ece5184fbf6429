import { countCharacters, LIMITS } from '@temavia/contract';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { DraftState } from '../../../actions/reflectionDraft';
import { AppText, TextGrowthLimit } from '../../../components/ui/AppText';
import { FailureNotice, Notice } from '../../../components/ui/Notice';
import { useSetting, useToday } from '../../../hooks/useRuntime';
import { formatDate } from '../../../i18n/formatDate';
import type { ReflectionPage } from '../../../storage/reflections';
import { themedStyles } from '../../../theme/themedStyles';
import { SPACE } from '../../../theme/tokens';
import { StopBrief } from './StopBrief';

export const PAGE_MARGIN = 20;

interface Props {
  page: ReflectionPage;
  draft: DraftState;
  onRetry: () => unknown;
}

/** What stays in view above the text. It scrolls rather than crowd the text out. */
export function PageHead({ page, draft: { text, failure }, onRetry }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const uiLang = useSetting('uiLang');
  const today = useToday();
  const { subject, stored, journey, stop } = page;
  const limit = LIMITS.reflectionCharacters;
  const isOverLimit = countCharacters(text) > limit;
  const about = stop?.title || subject.prompt || subject.placeName;

  return (
    <ScrollView
      // A new notice starts it from the top again.
      key={`${failure} ${isOverLimit}`}
      tabIndex={0}
      persistentScrollbar
      keyboardShouldPersistTaps="handled"
      style={styles.head}
      contentContainerStyle={styles.content}
    >
      <TextGrowthLimit value={1.3}>
        {failure && <FailureNotice failure={failure} onRetry={onRetry} />}
        {isOverLimit && <Notice title={t('reflection.overLimit', { limit })} />}
        <AppText
          role="heading"
          variant={stop ? 'title' : 'heading'}
          lang={about ? journey?.nativeLang : uiLang}
        >
          {about ||
            formatDate(stored?.localTime ?? today, 'weekdayLong', uiLang)}
        </AppText>
        {stop && <StopBrief stop={stop} lang={journey?.nativeLang} />}
      </TextGrowthLimit>
    </ScrollView>
  );
}

const useStyles = themedStyles(colors => ({
  head: {
    flexGrow: 0,
    maxHeight: '55%',
    marginHorizontal: PAGE_MARGIN,
    borderBottomWidth: 1,
    borderColor: colors.paperBorder,
  },
  content: { gap: SPACE.m, paddingTop: PAGE_MARGIN, paddingBottom: SPACE.l },
}));
