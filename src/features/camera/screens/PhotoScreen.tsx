import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ReadFallback } from '../../../components/frame/ReadFallback';
import { ScreenFrame } from '../../../components/frame/ScreenFrame';
import { TitleBar } from '../../../components/frame/TitleBar';
import { useRecordItemMenu } from '../../../components/record/useRecordItemMenu';
import type { PhotoQuestion } from '../../../domain/entities';
import { useAction } from '../../../hooks/useAction';
import { useGoBack } from '../../../hooks/useGoBack';
import { useStored } from '../../../hooks/useStored';
import type { StackScreenProps } from '../../../navigation/types';
import { readPhotoThread } from '../../../storage/photoQuestions';
import { photoQuestionTable } from '../../../storage/tables';
import { PhotoView } from './PhotoScreen.view';

export function PhotoScreen(props: StackScreenProps<'Photo'>) {
  return <OpenedPhoto key={props.route.params.photoQuestionId} {...props} />;
}

function OpenedPhoto({ route }: StackScreenProps<'Photo'>) {
  const { t } = useTranslation();
  const { photoQuestionId } = route.params;
  const goBack = useGoBack();
  const showItemMenu = useRecordItemMenu();
  // Remembered, since the question that opened the screen may be deleted before the others.
  const imagePath = useRef<string>(undefined);

  const read = useStored(['photoThread', photoQuestionId], async db => {
    imagePath.current ??= (await photoQuestionTable.find(db, photoQuestionId))
      ?.imagePath;
    return imagePath.current ? readPhotoThread(db, imagePath.current) : null;
  });

  useEffect(() => {
    const wasDeletedHere =
      read.data === null && imagePath.current !== undefined;
    if (wasDeletedHere) goBack();
  }, [read.data, goBack]);

  const showMenu = useAction((_app, ...questions: PhotoQuestion[]) =>
    showItemMenu(questions.map(asked => ({ kind: 'photo', ...asked }))),
  );

  return read.data ? (
    <PhotoView
      thread={read.data}
      openedId={photoQuestionId}
      onMenu={showMenu}
    />
  ) : (
    <ScreenFrame header={<TitleBar title={t('record.type.photo')} />}>
      <ReadFallback read={read} />
    </ScreenFrame>
  );
}
