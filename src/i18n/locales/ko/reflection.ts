export const reflection = {
  entry: {
    reflection: '내 성찰',
    note: '내 메모',
  },
  placeholder: {
    reflection: '자신의 말로 적어 보세요…',
    note: '무엇이 눈에 띄었나요?',
  },
  mark: {
    saving: '저장 중…',
    saved: '저장됨',
    failed: '저장 안 됨',
  },
  autosaves: '자동으로 저장됩니다',
  removed: '기록에서 삭제했습니다',
  overLimit:
    '처음 {{limit, number}}자만 기록에 포함됩니다. 나머지는 여기에 초안으로 남습니다.',
  copy: '텍스트 복사',
  copied: '복사했습니다',
  leave: {
    title: '저장하지 않고 나갈까요?',
    message:
      '최근 변경 내용을 저장하지 못했습니다. 나가면 사라집니다. 이 화면에서 다시 시도하거나 텍스트를 복사해 주세요.',
    confirm: '나가기',
  },
};
