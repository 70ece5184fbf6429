import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScreenFrame } from '../../../components/frame/ScreenFrame';
import { TitleBar } from '../../../components/frame/TitleBar';
import { TextEntry } from '../../../components/ui/TextEntry';
import { joinFacts } from '../../../i18n/joinFacts';
import type { ReflectionPage } from '../../../storage/reflections';
import { SPACE } from '../../../theme/tokens';
import { useDraft } from '../useDraft';
import { DraftFooter } from './DraftFooter';
import { PageHead, PAGE_MARGIN } from './PageHead';
import { SaveMark } from './SaveMark';

export function Editor({ page }: { page: ReflectionPage }) {
  const { t } = useTranslation();
  const draft = useDraft(page);
  const { subject, stored, journey, day } = page;
  const type = subject.prompt ? 'reflection' : 'note';

  const header = (
    <TitleBar
      title={t(`record.type.${type}`)}
      subtitle={joinFacts(
        journey?.city ?? t('common.unfiled'),
        day && t('common.day', { number: day.index + 1 }),
      )}
    >
      <SaveMark {...draft.state} />
    </TitleBar>
  );

  return (
    <ScreenFrame
      surface="paper"
      scroll={false}
      header={header}
      footer={<DraftFooter {...draft.state} wasStored={stored !== null} />}
    >
      <PageHead page={page} draft={draft.state} onRetry={draft.flush} />
      {/* The field scrolls by itself, which keeps the caret above the keyboard. */}
      <TextEntry
        bare
        multiline
        autoFocus={!stored}
        variant="reading"
        lang={journey?.nativeLang}
        label={t(`reflection.entry.${type}`)}
        placeholder={t(`reflection.placeholder.${type}`)}
        value={draft.state.text}
        onChangeText={draft.type}
        style={styles.entry}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  entry: {
    flex: 1,
    paddingHorizontal: PAGE_MARGIN,
    // The margin stays when the text scrolls, and keeps it off the prompt.
    marginTop: SPACE.s,
    paddingTop: SPACE.s,
    paddingBottom: SPACE.l,
  },
});
