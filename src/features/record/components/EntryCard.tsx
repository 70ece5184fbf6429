import { firstCharacters, type Language } from '@temavia/contract';
import Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StoredPhoto } from '../../../components/StoredPhoto';
import { AppText, type AppTextProps } from '../../../components/ui/AppText';
import { Glyph } from '../../../components/ui/Glyph';
import type { RecordItem, RecordKind } from '../../../domain/record';
import { RADIUS, SPACE } from '../../../theme/tokens';
import { AskNow } from './AskNow';
import { EntryFrame, type EntryProps } from './EntryFrame';

interface Props extends EntryProps {
  /** The language of the journey's route and, most likely, of its notes. */
  lang?: Language;
}

type CardProps<Kind extends RecordKind> = Props & {
  item: Extract<RecordItem, { kind: Kind }>;
};

const PREVIEW_CHARACTERS = 400;

/** The first lines of a text, without laying out all the rest. */
function Preview({ text, ...props }: AppTextProps & { text: string }) {
  if (text === '') return null;
  return (
    <AppText variant="small" numberOfLines={3} {...props}>
      {firstCharacters(text, PREVIEW_CHARACTERS).replace(/\s*\n\s*/g, ' ')}
    </AppText>
  );
}

function NoteCard({ item, lang, ...frame }: CardProps<'reflection'>) {
  return (
    <EntryFrame {...frame} item={item}>
      <Preview
        variant="strong"
        text={item.prompt || item.placeName}
        lang={lang}
      />
      <Preview text={item.body} lang={lang} />
    </EntryFrame>
  );
}

/** A conversation is known by its starred phrase, or else by how it began. */
function TranslationCard({ item, ...frame }: CardProps<'translation'>) {
  const { t } = useTranslation();
  const turns = frame.entry.items.filter(turn => turn.kind === 'translation');
  const starred = turns.filter(turn => turn.saved);
  const shown = starred[0] ?? item;
  return (
    <EntryFrame
      {...frame}
      item={shown}
      remark={turns.length > 1 && t('record.turns', { count: turns.length })}
    >
      <View style={styles.row}>
        <View style={styles.words}>
          <Preview
            variant="strong"
            text={shown.targetText}
            lang={shown.targetLang}
          />
          <Preview text={shown.sourceText} lang={shown.sourceLang} />
        </View>
        {shown.saved && (
          <View
            // A phone drops a view that only lays out, and its label with it.
            collapsable={false}
            role="img"
            aria-label={t('record.starred', { count: starred.length })}
            style={styles.star}
          >
            <Glyph icon={Star} color="amber" fill="gold" />
          </View>
        )}
      </View>
    </EntryFrame>
  );
}

function PhotoCard({ item, lang, ...frame }: CardProps<'photo'>) {
  const { t } = useTranslation();
  const isWaiting = item.answer === null;
  return (
    <EntryFrame
      {...frame}
      item={item}
      remark={isWaiting && t('record.notAsked')}
      actions={isWaiting && <AskNow photoQuestionId={item.id} />}
    >
      <View style={styles.row}>
        <StoredPhoto
          path={item.thumbnailPath}
          label={t('record.type.keptPhoto')}
          style={styles.thumbnail}
        />
        <View style={styles.words}>
          <Preview
            variant="strong"
            text={item.question}
            lang={item.answerLang}
          />
          <Preview
            variant="caption"
            weight="semibold"
            color="blue"
            numberOfLines={1}
            text={item.placeName}
            lang={lang}
          />
          <Preview
            numberOfLines={2}
            text={item.answer ?? item.ocrText}
            lang={isWaiting ? item.ocrLang : item.answerLang}
            color={isWaiting ? 'muted' : 'text'}
          />
        </View>
      </View>
    </EntryFrame>
  );
}

export const EntryCard = memo(function EntryCard(props: Props) {
  const [item] = props.entry.items;
  switch (item.kind) {
    case 'reflection':
      return <NoteCard {...props} item={item} />;
    case 'translation':
      return <TranslationCard {...props} item={item} />;
    case 'photo':
      return <PhotoCard {...props} item={item} />;
  }
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.m },
  words: { flex: 1, gap: 2 },
  star: { alignSelf: 'center', marginRight: -2 },
  thumbnail: { width: 68, height: 68, borderRadius: RADIUS.tile },
});
