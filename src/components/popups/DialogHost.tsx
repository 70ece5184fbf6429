import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { useDialogLine, type Dialog } from './dialogs';
import { OptionRow } from './OptionRow';
import { Popup } from './Popup';

export function DialogHost() {
  const next = useDialogLine(line => line[0]);
  return next && <OpenDialog key={next.id} dialog={next.dialog} />;
}

function OpenDialog({ dialog }: { dialog: Dialog }) {
  const { t } = useTranslation();
  const [visible, setVisible] = useState(true);

  function answer(index: number | null) {
    if (!visible) return;
    setVisible(false);
    dialog.answer(index);
  }

  const popup = {
    visible,
    title: dialog.title,
    onDismiss: () => answer(null),
    onGone() {
      useDialogLine.setState(line => line.slice(1), true);
      dialog.onGone?.();
    },
  };

  if (dialog.kind === 'options') {
    const { options, selectedIndex } = dialog;
    return (
      <Popup {...popup} scroll={false}>
        <FlatList
          data={options}
          contentContainerStyle={styles.options}
          keyboardShouldPersistTaps="handled"
          renderItem={({ item, index }) => (
            <OptionRow
              {...item}
              selected={
                selectedIndex === undefined
                  ? undefined
                  : index === selectedIndex
              }
              onPress={() => answer(index)}
            />
          )}
        />
      </Popup>
    );
  }

  const { message, confirmLabel, destructive } = dialog;
  return (
    <Popup
      {...popup}
      footer={
        <View style={styles.answers}>
          <Button
            label={t('common.cancel')}
            look={destructive ? 'filled' : 'quiet'}
            onPress={() => answer(null)}
            style={styles.answer}
          />
          <Button
            label={confirmLabel}
            look={destructive ? 'danger' : 'filled'}
            onPress={() => answer(0)}
            style={styles.answer}
          />
        </View>
      }
    >
      <AppText color="muted">{message}</AppText>
    </Popup>
  );
}

const styles = StyleSheet.create({
  options: { paddingHorizontal: SPACE.s, paddingBottom: SPACE.s },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  answer: { flexGrow: 1, minWidth: 120 },
});
