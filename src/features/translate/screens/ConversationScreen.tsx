import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { ReadFallback } from '../../../components/frame/ReadFallback';
import { ScreenFrame } from '../../../components/frame/ScreenFrame';
import { TitleBar } from '../../../components/frame/TitleBar';
import { IconButton } from '../../../components/ui/Button';
import type { Translation } from '../../../domain/entities';
import { LANGUAGE_NAMES } from '../../../domain/languages';
import { useAction } from '../../../hooks/useAction';
import { useJourneyHeadlines } from '../../../hooks/useFiling';
import { useGoBack } from '../../../hooks/useGoBack';
import { useStored } from '../../../hooks/useStored';
import { joinFacts } from '../../../i18n/joinFacts';
import type { StackScreenProps } from '../../../navigation/types';
import { translationTable } from '../../../storage/tables';
import { readConversation } from '../../../storage/translations';
import { Thread } from '../components/Thread';
import { useTurnMenu } from '../useTurnMenu';

export function ConversationScreen({
  navigation,
  route,
}: StackScreenProps<'Conversation'>) {
  const { translationId } = route.params;
  const { t } = useTranslation();
  const goBack = useGoBack();
  const showTurnMenu = useTurnMenu();
  const { data: journeys } = useJourneyHeadlines();
  const read = useStored(['conversation', translationId], db =>
    readConversation(db, translationId),
  );
  const turns = read.data;

  const showMenu = useAction(async ({ db }, chosen: Translation[]) => {
    await showTurnMenu(chosen);
    if (await translationTable.find(db, translationId)) return;
    const index = turns?.findIndex(({ id }) => id === translationId) ?? 0;
    const survivor =
      chosen.length === 1 && turns?.[index === 0 ? 1 : index - 1];
    if (survivor) navigation.setParams({ translationId: survivor.id });
    else goBack();
  });

  if (!turns) {
    return (
      <ScreenFrame header={<TitleBar title={t('translate.conversation')} />}>
        <ReadFallback read={read} />
      </ScreenFrame>
    );
  }

  const [{ journeyId, sourceLang, targetLang }] = turns;
  const subtitle = joinFacts(
    journeyId
      ? journeys?.find(({ id }) => id === journeyId)?.city
      : t('common.unfiled'),
    `${LANGUAGE_NAMES[sourceLang]} – ${LANGUAGE_NAMES[targetLang]}`,
  );

  return (
    <ScreenFrame
      scroll={false}
      header={
        <TitleBar title={t('translate.conversation')} subtitle={subtitle}>
          <IconButton
            icon={Ellipsis}
            label={t('translate.conversationActions')}
            onPress={() => showMenu(turns)}
          />
        </TitleBar>
      }
    >
      <Thread turns={turns} featuredId={translationId} onMore={showMenu} />
    </ScreenFrame>
  );
}
