export const search = {
  field: '搜索',
  clear: '清除搜索',
  start: {
    title: '你想找什么？',
    library:
      '查找城市、主题、站点，或你写过、翻译过、拍过的任何内容。词语顺序不限。',
    record: '查找此记录中你写过、翻译过或拍过的内容。',
  },
  none: {
    title: '没有找到结果',
    message: '请检查拼写，或试试更少、更短的词。',
  },
  tooLong: {
    title: '搜索内容太长',
    message: '请缩短到{{limit, number}}个字符以内，几个词就够了。',
  },
  widen: '搜索整个旅程库',
  group: {
    journey: '旅程',
    reflection: '笔记与反思',
    translation: '翻译',
    photo: '照片提问',
    stop: '站点',
  },
  showMore: '显示更多',
  shown_other: '显示{{count, number}}条结果',
  scopes: '搜索范围',
  scope: {
    record: '此记录',
    library: '整个旅程库',
  },
};
