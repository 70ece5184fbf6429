export const settings = {
  sections: {
    learning: '学习',
    data: '你的数据',
    privacy: '隐私',
  },
  size: {
    kb: '{{size, number}} KB',
    mb: '{{size, number}} MB',
    gb: '{{size, number}} GB',
  },
  storage: {
    title: '已用存储空间',
    photos: '照片 {{size}}',
    rest: '路线和笔记 {{size}}',
  },
  keepOpen: '完成前请不要关闭 Temavia。',
  backup: {
    action: '备份到文件',
    running: '正在备份…',
    empty: '还没有可备份的内容。',
    failed: '无法备份',
    oversized:
      '你的旅程库太大，无法放入一个备份。请先导出并删除几段旅程，然后重试。',
    limits:
      '一个备份最大 {{total}}，其中文字不超过 {{rows}}，每张照片不超过 {{entry}}。',
  },
  restore: {
    action: '从文件恢复',
    running: '正在恢复…',
    done: '备份已恢复',
    changed: '已添加或更新：',
    count: {
      journeys_other: '{{count, number}}段旅程',
      notes_other: '{{count, number}}条笔记和反思',
      translations_other: '{{count, number}}条翻译',
      photos_other: '{{count, number}}张照片',
    },
    nothingNew: {
      title: '无需恢复',
      message: '这部手机上已有该备份的全部内容或更新的版本。',
    },
    failed: '无法恢复',
    untouched: '你的旅程库没有任何改动。',
    problem: {
      foreign:
        '这不是 Temavia 的备份文件。请查找名称以 Temavia 开头的 zip 文件。',
      truncated: '文件不完整。请重新下载或复制。',
      damaged: '这个备份已损坏。请尝试其他副本。',
      newer: '这个备份由较新版本的 Temavia 创建。请更新应用后重试。',
      unsafePath: '文件中含有指向备份之外的路径，无法安全打开。',
      oversized: '文件太大。',
      repacked:
        '这个 zip 文件有密码，或使用了 Temavia 无法读取的压缩方式。请使用原始备份。',
    },
  },
  erase: {
    action: '清除所有数据',
    first: {
      title: '清除所有数据？',
      message:
        '这会删除这部手机上的所有旅程、笔记、翻译、照片、报告和设置。如需保留，请先备份到文件。',
      confirm: '继续',
    },
    second: {
      title: '此操作无法撤销',
      message:
        '没有账号，也没有云端副本。只有你另行保存的备份文件才能找回旅程库。',
      confirm: '全部清除',
    },
    running: '正在清除…',
    done: '所有数据已清除',
    failed: {
      title: '清除未完成',
      message:
        '这部手机上可能还留有部分数据。如果关闭 Temavia，下次打开时会继续清除。',
    },
  },
  promises: {
    noAccounts: '无账号、追踪和广告，不出售或共享数据。',
    onDevice: '你的所有数据都保存在这部手机上。',
    onlyWhenAsked: 'AI 只在你主动使用时运行。',
  },
  privacy: {
    title: '每项操作会发送什么',
    intro:
      '在你点按某项操作或输入城市之前，Temavia 不会发送任何内容。以下是完整清单。',
    actionsHeading: '你的操作',
    partiesHeading: '接收方',
    sentTo: '发送至',
    actions: {
      city: {
        name: '输入城市',
        sends: '已输入的文字和你的语言，用于推荐城市。不使用 AI。',
      },
      route: {
        name: '生成或继续生成路线',
        sends:
          '城市、主题、日期、学习者类型、回答语言，以及你带上的问题。继续生成时还会发送已收到的每日安排。',
      },
      pin: {
        name: '添加自己的站点',
        sends: '地点名称和城市范围，用于在地图上标记。不使用 AI。',
      },
      translate: {
        name: '翻译',
        sends:
          '文字和两种语言。语音会尽量在手机上转成文字，否则会发送录音，随后删除。',
      },
      photo: {
        name: '就照片提问',
        sends:
          '去除元数据的照片、从中识别的文字、你的问题、此前的问答和回答语言。在旅程中还会发送城市、主题和站点。',
      },
      report: {
        name: '生成报告',
        sends:
          '城市、主题、回答语言、学习目标、已到访的站点，以及该旅程最近{{items}}条记录的文字。不含照片。',
      },
      map: {
        name: '打开地图',
        sends:
          '你正在查看的区域。在地图应用中打开站点时，会把该地点交给那个应用。Temavia 从不获取你的位置。',
      },
      share: {
        name: '导出或备份',
        sends: '文件只会去往你选择的位置。它没有密码，请妥善保管。',
      },
    },
    parties: {
      server: {
        name: '我们的服务器',
        role: '处理每个请求，不保留任何内容。为防止滥用，它会根据你的 IP 地址生成代码来统计请求次数，该代码每天更换。',
      },
      ai: {
        name: 'AI 服务商',
        role: '负责生成路线、翻译、回答和报告。我们的服务器只转交内容，不转交你的 IP 地址。请求保留多久取决于它自己的条款。',
      },
      maps: {
        name: 'Google 地图',
        role: '在你打开地图后绘制地图。届时 Google 会依照其隐私政策获得你的 IP 地址和设备信息。',
      },
      textReader: {
        name: 'Google ML Kit',
        role: '在手机上识别照片中的文字，照片和文字都不会发送。它是唯一的例外：可能自行向 Google 发送使用统计。我们在 Android 上已移除其上传组件，在 iOS 上则无法关闭。',
      },
    },
  },
  about: {
    title: '关于 Temavia',
    version: '版本 {{version}}',
    caution:
      '路线、翻译、回答和报告由 AI 生成，可能有误。出发前请确认开放时间和参观条件。',
    places: '地点数据',
    font: '字体',
    credits: {
      geoNames: '城市和地点，经过筛选和格式转换\nCC BY 4.0',
      openStreetMap: '© OpenStreetMap 贡献者\nOpen Database License',
      pretendard: '© Kil Hyung-jin\nSIL Open Font License 1.1',
    },
  },
  understood: '好',
};
