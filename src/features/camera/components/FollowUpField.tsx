import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { IconButton } from '../../../components/ui/Button';
import { FailureNotice } from '../../../components/ui/Notice';
import { themedStyles, usePalette } from '../../../theme/themedStyles';
import { RADIUS, SIZE, SPACE } from '../../../theme/tokens';
import type { FollowUp } from '../useFollowUp';
import { QuestionField } from './QuestionField';

export function FollowUpField({
  text,
  canSend,
  running,
  failure,
  type,
  send,
}: FollowUp) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = usePalette();
  return (
    <>
      {failure && (
        <FailureNotice
          failure={failure}
          onRetry={canSend && failure !== 'refused' ? send : undefined}
        />
      )}
      <View style={styles.field}>
        <QuestionField
          label={t('camera.followUp')}
          placeholder={t('camera.followUp')}
          value={text}
          readOnly={running}
          onChangeText={type}
          enterKeyHint="send"
          onSubmitEditing={() => send()}
        />
        {running ? (
          <ActivityIndicator
            aria-label={t('camera.step.asking')}
            color={colors.blue}
            style={styles.spinner}
          />
        ) : (
          <IconButton
            icon={ArrowUp}
            look="link"
            label={t('camera.send')}
            disabled={!canSend}
            onPress={send}
          />
        )}
      </View>
    </>
  );
}

const useStyles = themedStyles(colors => ({
  field: {
    flexDirection: 'row',
    paddingLeft: SPACE.m,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.well,
  },
  spinner: { width: SIZE.touch, height: SIZE.touch },
}));
