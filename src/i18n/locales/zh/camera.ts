export const camera = {
  defaultQuestion: '这是什么？',
  question: '你的问题',
  shutter: '拍照并提问',
  preview: '相机预览',
  torch: '手电筒',
  zoomFactor: '{{zoom, number}}×',
  zoom: '变焦 {{zoom, number}}×',
  offline: '离线：可先保留照片，稍后提问',
  leaveStop: '不在此站点：{{place}}',
  script: {
    title: '要识别的文字类型',
    latin: '拉丁字母',
    chinese: '中文',
    japanese: '日文',
    korean: '韩文',
    latinHint: '英语、法语、德语、西班牙语等',
  },
  step: {
    preparing: '处理照片',
    reading: '在手机上识别文字',
    asking: '向 AI 提问',
  },
  textRead: '识别出的文字',
  noText: '未识别出文字',
  context: '背景',
  period: '年代',
  significance: '意义',
  photo: '照片',
  openPhoto: '全屏查看照片',
  magnify: '放大或缩小',
  savedTo: '已保存到“{{name}}”',
  keep: '保留照片，稍后提问',
  kept: '这张照片已留在记录中，只有在你提问时才会发送。',
  followUp: '继续就这张照片提问',
  send: '发送问题',
  discard: '放弃',
  discardPhoto: {
    title: '放弃这张照片？',
    message: '它还没有保存到你的记录中。',
  },
  discardQuestion: {
    title: '放弃你的问题？',
    message: '你输入的内容尚未得到回答，也未保存。',
  },
  continue: '继续',
  askAgain: '再次请求权限',
  obstacle: {
    askable: {
      title: '看到什么，就问什么',
      message:
        '把相机对准铭牌、展品或建筑，了解它的背景、年代和意义。只有按下快门或提问时才会发送照片。',
    },
    denied: {
      title: '未允许使用相机',
      message:
        'Temavia 需要用相机拍下你想问的事物。你可以在这里或手机设置中允许。',
    },
    blocked: {
      title: '相机权限已关闭',
      message:
        'Temavia 需要用相机拍下你想问的事物。请在手机设置中允许，返回后即可开始取景。',
    },
    unavailable: {
      title: '未找到相机',
      message:
        '此设备没有 Temavia 可用的相机。你仍可以把标牌上的文字输入“翻译”。',
    },
    failed: {
      title: '相机无法启动',
      message: '可能有其他应用正在使用相机。请关闭该应用后重试。',
    },
  },
  openTranslate: '打开“翻译”',
};
