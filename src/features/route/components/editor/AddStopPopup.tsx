import { LIMITS, placeNameSchema } from '@temavia/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addOwnStop, type StopRef } from '../../../../actions/stops';
import { Popup } from '../../../../components/popups/Popup';
import { AppText } from '../../../../components/ui/AppText';
import { Button } from '../../../../components/ui/Button';
import { CharacterCount } from '../../../../components/ui/CharacterCount';
import { FailureNotice } from '../../../../components/ui/Notice';
import { TextEntry } from '../../../../components/ui/TextEntry';
import type { Day } from '../../../../domain/entities';
import { failureReason, type FailureReason } from '../../../../domain/failure';
import { useAction } from '../../../../hooks/useAction';

interface Props {
  /** Null while the popup is closed. What was typed waits for the next time. */
  day: Day | null;
  onAdded: (stop: StopRef) => void;
  onClose: () => void;
}

export function AddStopPopup({ day, onAdded, onClose }: Props) {
  const { t } = useTranslation();
  const [name, setName] = useState('');
  const [problem, setProblem] = useState<FailureReason | 'blank' | null>(null);
  const isBlank = name.trim() === '';
  const isTooLong = !isBlank && !placeNameSchema.safeParse(name).success;

  function close() {
    setProblem(null);
    onClose();
  }

  const add = useAction(async app => {
    setProblem(isBlank ? 'blank' : null);
    if (!day || isBlank || isTooLong) return;
    try {
      onAdded(await addOwnStop(app, day, name));
      setName('');
      close();
    } catch (error) {
      // A toast would lie behind the popup.
      setProblem(failureReason(error));
    }
  });

  function renderAdvice() {
    if (isTooLong)
      return <CharacterCount text={name} limit={LIMITS.placeCharacters} />;
    if (problem && problem !== 'blank')
      return <FailureNotice failure={problem} />;
    return problem && isBlank ? (
      <AppText role="alert" variant="caption" weight="semibold" color="red">
        {t('route.add.missing')}
      </AppText>
    ) : (
      <AppText variant="caption">{t('route.add.hint')}</AppText>
    );
  }

  return (
    <Popup
      visible={day !== null}
      title={t('route.add.title')}
      onDismiss={close}
      footer={<Button label={t('route.add.confirm')} onPress={add} />}
    >
      <AppText aria-hidden variant="label">
        {t('route.add.name')}
      </AppText>
      <TextEntry
        autoFocus
        autoCorrect={false}
        autoCapitalize="words"
        enterKeyHint="done"
        label={t('route.add.name')}
        value={name}
        onChangeText={setName}
        onSubmitEditing={() => add()}
      />
      {renderAdvice()}
    </Popup>
  );
}
