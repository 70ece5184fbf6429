export const reflection = {
  entry: {
    reflection: '你的反思',
    note: '你的笔记',
  },
  placeholder: {
    reflection: '用你自己的话写下来…',
    note: '你注意到了什么？',
  },
  mark: {
    saving: '保存中…',
    saved: '已保存',
    failed: '未保存',
  },
  autosaves: '边写边自动保存',
  removed: '已从记录中移除',
  overLimit:
    '只有前{{limit, number}}个字符会存入记录，其余部分作为草稿保留在这里。',
  copy: '复制文字',
  copied: '已复制',
  leave: {
    title: '不保存就离开？',
    message: '最近的修改未能保存，离开后将会丢失。你可以留下重试，或复制文字。',
    confirm: '离开',
  },
};
