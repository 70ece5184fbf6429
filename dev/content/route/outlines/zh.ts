import type { Outlines } from '../lesson';

export const zh: Outlines = ({ city, topic }) => [
  [
    {
      theme: '初识全貌',
      objectives: [
        `找出在${city}的哪些地方能看到${topic}。`,
        '写下三个假设，留待旅途中检验。',
      ],
      reflectionPrompts: [
        '你原以为会看到什么？实际又看到了什么？',
        '今天的哪个细节你最想指给别人看？为什么？',
      ],
    },
    {
      theme: '来龙去脉',
      objectives: [
        `梳理${topic}在${city}形成的过程。`,
        '用更早的证据检验昨天的假设。',
      ],
      reflectionPrompts: [
        '过去的哪个决定至今仍影响着你今天所见？',
        '什么已经消失了？你是怎么看出来的？',
      ],
    },
    {
      theme: '背后的人',
      objectives: [
        `了解${topic}对身处其中的人意味着什么。`,
        '把他们的讲述与昨天梳理的历史对照。',
      ],
      reflectionPrompts: [
        '今天别人告诉你的哪件事是说明牌上读不到的？',
        '直到今天，你一直忽略了谁的劳动？',
      ],
    },
    {
      theme: '如何运转',
      objectives: [
        `找出支撑${topic}的材料、资金与规则。`,
        '画一张图，把今天的三个地点联系起来。',
      ],
      reflectionPrompts: [
        '哪种隐藏的依赖关系最让你意外？',
        '你看到的这套系统哪里最脆弱？',
      ],
    },
    {
      theme: '争议所在',
      objectives: [
        `找到${city}当下围绕${topic}的一项分歧。`,
        '用各方都认可的方式复述他们的立场。',
      ],
      reflectionPrompts: [
        '哪种观点你最难接受？它有什么道理？',
        '什么样的证据会让你改变看法？',
      ],
    },
    {
      theme: '放宽视野',
      objectives: [
        `分清${topic}中哪些是本地特有的，哪些是各地共通的。`,
        '把今天的地点与你熟悉的一处作比较。',
      ],
      reflectionPrompts: [
        '你的城市能从今天的见闻中学到什么？',
        '什么东西一旦搬到别处就无法成立？',
      ],
    },
    {
      theme: '未来走向',
      objectives: [
        `判断${topic}在${city}将走向何方。`,
        '用一个论断和一个未解的问题总结这一周。',
      ],
      reflectionPrompts: [
        '现在你会怎样向朋友解释这个主题？',
        '你要把哪个问题带到下一座城市？',
      ],
    },
  ],
  [
    {
      theme: '学会观察',
      objectives: [
        `在${city}的街头收集有关${topic}的第一批线索。`,
        `分清哪些是在${city}亲眼所见，哪些只是书上读来的。`,
      ],
      reflectionPrompts: [
        '今天最让你意外的是什么？',
        '有什么是你起初错过、后来又折回去看的？',
      ],
    },
    {
      theme: '时间的层次',
      objectives: [
        `把${topic}留下的痕迹按先后排序。`,
        `指出改变${city}的一个转折点。`,
      ],
      reflectionPrompts: [
        '今天去过的某个地方，最初是为什么而建的？',
        '哪个时期留下的东西最少？可能是什么原因？',
      ],
    },
    {
      theme: '日常生活',
      objectives: [
        `观察${topic}如何融入普通人的一天。`,
        `听一位居民讲讲自己眼中的${city}。`,
      ],
      reflectionPrompts: [
        '今天听到的哪句话你会记住？',
        '什么时候你最觉得自己是个外人？',
      ],
    },
    {
      theme: '表象之下',
      objectives: [
        `从头到尾追踪${topic}背后的一条供应链。`,
        `弄清你在${city}所见的一切由谁买单。`,
      ],
      reflectionPrompts: [
        '如果经费用尽，最先停下的会是什么？',
        '这条链上的哪一环始终没有露面？',
      ],
    },
    {
      theme: '得与失',
      objectives: [
        `权衡有关${topic}的决定让谁受益、让谁受损。`,
        `找出${city}作过的一次妥协，并加以评判。`,
      ],
      reflectionPrompts: [
        '你不知不觉站在了哪一边？',
        '更公平的结果会是什么样？',
      ],
    },
    {
      theme: '流动的想法',
      objectives: [
        `找出${topic}从别处借鉴了什么。`,
        `挑出一样只有${city}才能孕育的事物。`,
      ],
      reflectionPrompts: [
        '身在异乡，今天有什么让你觉得熟悉？',
        '你想把哪个想法带回家？会怎样改动它？',
      ],
    },
    {
      theme: '向前看',
      objectives: [
        `为${topic}设想两种可能的未来。`,
        `用三句话总结${city}教给你的东西。`,
      ],
      reflectionPrompts: [
        '最初的哪个印象，你现在想修正？',
        '十年后再来，你最想看看什么？',
      ],
    },
  ],
  [
    {
      theme: '把城市当作史料',
      objectives: [
        `就${topic}提出一个${city}能够回答的问题。`,
        `试用三种方法研究${topic}：列举、阅读和测量。`,
      ],
      reflectionPrompts: [
        '你带来的哪个成见，今天被推翻了？',
        '今晚你会怎样把问题问得更准？',
      ],
    },
    {
      theme: '回到起点',
      objectives: [
        `找到有关${topic}的最早证据，并判断其年代。`,
        `把今天的${city}与一张老照片对照。`,
      ],
      reflectionPrompts: [
        '为什么一切从这里开始，而不是别处？',
        '一百年前的访客还能认出什么？',
      ],
    },
    {
      theme: '当地人的智慧',
      objectives: [
        `打听谁最懂${topic}，他们又是怎么学会的。`,
        `描述一个让${city}与众不同的习惯。`,
      ],
      reflectionPrompts: [
        '今天有什么是你开口问了才知道的？',
        '你还想见谁？想问些什么？',
      ],
    },
    {
      theme: '因与果',
      objectives: [
        `从成本和材料出发，解释${topic}的一个现象。`,
        `追踪什么流入${city}，又有什么流出。`,
      ],
      reflectionPrompts: [
        '哪个不起眼的原因带来了很大的影响？',
        '你的解释还有哪里只是猜测？',
      ],
    },
    {
      theme: '接受检验',
      objectives: [
        `用一个棘手的例子检验你对${topic}最有把握的看法。`,
        `比较${city}保护了什么、放弃了什么。`,
      ],
      reflectionPrompts: [
        '今天有什么是你宁愿没看见的？',
        '批评者会怎样反驳你？',
      ],
    },
    {
      theme: '此地与他乡',
      objectives: [
        `选出三项标准，用来比较不同城市的${topic}。`,
        `用这些标准衡量${city}和你的家乡。`,
      ],
      reflectionPrompts: [
        '哪个差别细看之下变小了？',
        '下一座该拿来比较的城市是哪里？为什么？',
      ],
    },
    {
      theme: '得出结论',
      objectives: [
        `用证据回答你最初关于${topic}的问题。`,
        `提出一项适合${city}的改变。`,
      ],
      reflectionPrompts: ['哪个地方让你收获最多？', '你的答案还缺少什么？'],
    },
  ],
];
