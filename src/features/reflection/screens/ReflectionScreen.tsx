import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ReadFallback } from '../../../components/frame/ReadFallback';
import { ScreenFrame } from '../../../components/frame/ScreenFrame';
import { TitleBar } from '../../../components/frame/TitleBar';
import { useRuntime } from '../../../hooks/useRuntime';
import type { StackScreenProps } from '../../../navigation/types';
import { readReflectionPage } from '../../../storage/reflections';
import { Editor } from '../components/Editor';

export function ReflectionScreen({
  route: { key, params },
}: StackScreenProps<'Reflection'>) {
  const { t } = useTranslation();
  const { db } = useRuntime();
  // Read once for each visit and not after commits: from here on the editor holds the text.
  const read = useQuery({
    queryKey: ['reflectionPage', key, params],
    queryFn: () => readReflectionPage(db, params),
  });

  if (read.data) return <Editor page={read.data} />;
  const type = 'prompt' in params ? 'reflection' : 'note';
  return (
    <ScreenFrame
      surface="paper"
      header={<TitleBar title={t(`record.type.${type}`)} />}
    >
      {!read.isPending && <ReadFallback read={read} />}
    </ScreenFrame>
  );
}
