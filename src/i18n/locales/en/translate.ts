export const translate = {
  translate: 'Translate',
  translating: 'Translating',
  source: 'Translate from',
  target: 'Translate to',
  swap: 'Swap languages',
  text: 'Text to translate',
  blank: 'Type something to translate.',
  speaker: {
    type: 'Type in English',
    speak: 'Speak in English',
    reply: 'Reply in English',
  },
  letThemReply: 'Let them reply',
  empty: {
    title: 'Start a conversation',
    message:
      'Type, or hold the microphone and speak. Every exchange joins your record.',
  },
  earlier: 'See earlier ones in the record',
  languageMissing: {
    title: "Temavia doesn't translate the local language of {{city}}",
    message: 'Pick a language that people there may also speak.',
  },
  voice: {
    record: 'Record speech',
    finish: 'Stop and translate',
    hold: 'Hold',
    release: 'Release',
    stop: 'Stop',
    starting: 'One moment…',
    slide: 'Slide to cancel',
    tooShort: {
      title: 'That was too short',
      message:
        'Hold the microphone while you speak, or tap once to start and again to stop.',
    },
    denied: {
      title: 'Microphone access is off',
      message:
        'Temavia needs it to hear what you want translated. You can still type.',
    },
  },
  readAloud: 'Read aloud',
  stopReading: 'Stop reading',
  noVoice: {
    title: 'This phone has no offline voice for this language',
    message: "Add one in the phone's text-to-speech settings.",
  },
  fullScreen: 'Show full screen',
  flip: 'Turn to face the other person',
  copy: 'Copy',
  copied: 'Copied',
  star: 'Star this phrase',
  unstar: 'Remove star',
  conversation: 'Conversation',
  phrases: {
    title: 'Phrases',
    filter: 'Filter by journey',
    all: 'All',
    none: 'No phrases yet',
    noneHere: 'No phrases here',
    hint: 'Star a translation to keep it at hand, even offline.',
    start: 'Translate something',
    showAll: 'Show all phrases',
  },
  conversationActions: 'Move or delete this conversation',
} as const;
