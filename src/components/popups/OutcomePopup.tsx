import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconLine } from '../ui/IconLine';
import { Popup } from './Popup';

export interface Outcome {
  title: string;
  paragraphs: string[];
  facts?: { icon: LucideIcon; text: string }[];
}

/** Says how long work ended, where a toast would be too brief. */
export function OutcomePopup({
  title,
  paragraphs,
  facts = [],
  onGone,
}: Outcome & { onGone: () => void }) {
  const { t } = useTranslation();
  const [visible, setVisible] = useState(true);
  const leave = () => setVisible(false);
  useAnnouncement(title);

  return (
    <Popup
      visible={visible}
      title={title}
      onDismiss={leave}
      onGone={onGone}
      footer={<Button label={t('settings.understood')} onPress={leave} />}
    >
      {paragraphs.map(paragraph => (
        <AppText key={paragraph} color="muted">
          {paragraph}
        </AppText>
      ))}
      {facts.map(fact => (
        <IconLine key={fact.text} {...fact} color="blue" weight="semibold" />
      ))}
    </Popup>
  );
}
