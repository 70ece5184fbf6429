import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { TitleBar } from '../../../components/frame/TitleBar';
import { SavingToChip } from '../../../components/journey/SavingToChip';
import { TabStrip } from '../../../components/ui/TabStrip';

export type SubTab = 'conversation' | 'phrases';

interface Props {
  subTab: SubTab;
  onOpen: (subTab: SubTab) => void;
}

export const TranslateHeader = memo(function TranslateHeader({
  subTab,
  onOpen,
}: Props) {
  const { t } = useTranslation();
  return (
    <>
      <TitleBar isTab title={t('common.tabs.Translate')}>
        <SavingToChip />
      </TitleBar>
      <TabStrip<SubTab>
        tabs={[
          { key: 'conversation', label: t('translate.conversation') },
          { key: 'phrases', label: t('translate.phrases.title') },
        ]}
        selected={subTab}
        onSelect={onOpen}
      />
    </>
  );
});
