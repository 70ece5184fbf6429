export const camera = {
  defaultQuestion: 'What am I looking at?',
  question: 'Your question',
  shutter: 'Take photo and ask',
  preview: 'Camera preview',
  torch: 'Torch',
  zoomFactor: '{{zoom, number}}×',
  zoom: 'Zoom {{zoom, number}}×',
  offline: 'Offline: keep photos, ask later',
  leaveStop: 'Not at {{place}}',
  script: {
    title: 'Script of the text to read',
    latin: 'Latin script',
    chinese: 'Chinese',
    japanese: 'Japanese',
    korean: 'Korean',
    latinHint: 'English, French, German, Spanish and more',
  },
  step: {
    preparing: 'Preparing the photo',
    reading: 'Reading its text on this phone',
    asking: 'Asking the AI',
  },
  textRead: 'Text read',
  noText: 'No text was read',
  context: 'Context',
  period: 'Period',
  significance: 'Significance',
  photo: 'Photo',
  openPhoto: 'Show the photo full screen',
  magnify: 'Zoom in or out',
  savedTo: 'Saved to {{name}}',
  keep: 'Keep photo, ask later',
  kept: 'This photo waits in your record. It is sent only when you ask.',
  followUp: 'Ask more about this photo',
  send: 'Send question',
  discard: 'Discard',
  discardPhoto: {
    title: 'Discard this photo?',
    message: "It hasn't been saved to your record.",
  },
  discardQuestion: {
    title: 'Discard your question?',
    message: "What you typed hasn't been answered or saved.",
  },
  continue: 'Continue',
  askAgain: 'Ask for access again',
  obstacle: {
    askable: {
      title: 'Ask about what you see',
      message:
        'Point the camera at a plaque, an exhibit or a building to learn its context, period and significance. A photo is sent only when you tap the shutter or ask about it.',
    },
    denied: {
      title: "Camera access wasn't allowed",
      message:
        "Temavia needs the camera to photograph what you ask about. You can allow it here or in your phone's settings.",
    },
    blocked: {
      title: 'Camera access is off',
      message:
        "Temavia needs the camera to photograph what you ask about. Allow it in your phone's settings, and the preview starts when you come back.",
    },
    unavailable: {
      title: 'No camera found',
      message:
        'This device has no camera that Temavia can use. You can still type the words of a sign into Translate.',
    },
    failed: {
      title: "The camera couldn't start",
      message: 'Another app may be using it. Close that app and try again.',
    },
  },
  openTranslate: 'Open Translate',
} as const;
