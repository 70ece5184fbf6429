export const settings = {
  sections: {
    learning: 'Learning',
    data: 'Your data',
    privacy: 'Privacy',
  },
  size: {
    kb: '{{size, number}} KB',
    mb: '{{size, number}} MB',
    gb: '{{size, number}} GB',
  },
  storage: {
    title: 'Storage used',
    photos: 'Photos {{size}}',
    rest: 'Routes and notes {{size}}',
  },
  keepOpen: 'Keep Temavia open until this has finished.',
  backup: {
    action: 'Back up to a file',
    running: 'Backing up…',
    empty: 'There is nothing to back up yet.',
    failed: "Couldn't back up",
    oversized:
      'Your library is too large for one backup. Export and delete a few journeys, then try again.',
    limits:
      'A backup holds up to {{total}}, with at most {{rows}} of text and {{entry}} for each photo.',
  },
  restore: {
    action: 'Restore from a file',
    running: 'Restoring…',
    done: 'Backup restored',
    changed: 'Added or updated:',
    count: {
      journeys_one: '{{count, number}} journey',
      journeys_other: '{{count, number}} journeys',
      notes_one: '{{count, number}} note or reflection',
      notes_other: '{{count, number}} notes and reflections',
      translations_one: '{{count, number}} translation',
      translations_other: '{{count, number}} translations',
      photos_one: '{{count, number}} photo',
      photos_other: '{{count, number}} photos',
    },
    nothingNew: {
      title: 'Nothing to restore',
      message:
        'This phone already has everything in that backup, or a newer version of it.',
    },
    failed: "Couldn't restore",
    untouched: "Your library hasn't changed.",
    problem: {
      foreign:
        "This file isn't a Temavia backup. Look for a zip file whose name starts with Temavia.",
      truncated: 'The end of this file is missing. Download or copy it again.',
      damaged: 'This backup is damaged. Try another copy of it.',
      newer:
        'This backup was made by a newer version of Temavia. Update the app, then try again.',
      unsafePath:
        "This file names a path outside the backup, so it isn't safe to open.",
      oversized: 'This file is too large.',
      repacked:
        "This zip file has a password, or was packed in a way that Temavia can't read. Use the original backup.",
    },
  },
  erase: {
    action: 'Erase all data',
    first: {
      title: 'Erase all data?',
      message:
        'This removes every journey, note, translation, photo, report and setting from this phone. To keep a copy, back up to a file first.',
      confirm: 'Continue',
    },
    second: {
      title: "This can't be undone",
      message:
        'There is no account and no cloud copy. Only a backup file that you have saved elsewhere can bring your library back.',
      confirm: 'Erase everything',
    },
    running: 'Erasing…',
    done: 'All data erased',
    failed: {
      title: "The erase didn't finish",
      message:
        'Some of your data may still be on this phone. If you close Temavia, it will finish erasing the next time it opens.',
    },
  },
  promises: {
    noAccounts: 'No accounts, no tracking, no ads, and no data sold or shared.',
    onDevice: 'All your data is stored on this phone.',
    onlyWhenAsked: 'AI runs only when you ask it to.',
  },
  privacy: {
    title: 'What each action sends',
    intro:
      'Temavia sends nothing until you tap an action or type a city. This is the whole list.',
    actionsHeading: 'When you…',
    partiesHeading: 'Who receives it',
    sentTo: 'Sent to',
    actions: {
      city: {
        name: 'Type a city',
        sends:
          'What you have typed so far and your language, to suggest cities. No AI is used.',
      },
      route: {
        name: 'Generate or resume a route',
        sends:
          'The city, topic, dates, learner profile, answer language and any questions you carried over. Resuming adds the days that have already arrived.',
      },
      pin: {
        name: 'Add your own stop',
        sends:
          "The place's name and the city's area, to find its pin. No AI is used.",
      },
      translate: {
        name: 'Translate',
        sends:
          'The text and its two languages. Speech becomes text on this phone where it can. Otherwise the recording is sent, then deleted.',
      },
      photo: {
        name: 'Ask about a photo',
        sends:
          'The photo without its metadata, the text read from it, your question, earlier questions and answers about it, and the answer language. In a journey, also its city, topic and stop.',
      },
      report: {
        name: 'Generate a report',
        sends:
          "The city, topic, answer language, learning objectives, visited stops and the text of the journey's latest {{items}} record items. No photos.",
      },
      map: {
        name: 'Open the map',
        sends:
          'The area that you are looking at. Opening a stop in your maps app hands it that place. Temavia never asks for your location.',
      },
      share: {
        name: 'Export or back up',
        sends:
          'A file that goes only where you send it. It has no password, so keep it somewhere private.',
      },
    },
    parties: {
      server: {
        name: 'Our server',
        role: 'Answers each request and keeps none of its content. To limit abuse, it counts requests under a code made from your internet address. The code changes every day.',
      },
      ai: {
        name: 'AI provider',
        role: 'Writes routes, translations, answers and reports. Our server passes it the content, but not your internet address. How long it keeps a request depends on its own terms.',
      },
      maps: {
        name: 'Google Maps',
        role: 'Draws the map once you open it. Google then sees your internet address and details of your device, under its own privacy policy.',
      },
      textReader: {
        name: 'Google ML Kit',
        role: "Reads the text in your photos on this phone, and sends neither. It is the one exception: it can send usage metrics to Google by itself. On Android, we leave out the part that uploads them. On iOS they can't be switched off.",
      },
    },
  },
  about: {
    title: 'About Temavia',
    version: 'Version {{version}}',
    caution:
      'Routes, translations, answers and reports are written by AI and can be wrong. Check opening times and access before you go.',
    places: 'Place data',
    font: 'Font',
    credits: {
      geoNames: 'Cities and places, filtered and reformatted\nCC BY 4.0',
      openStreetMap: '© OpenStreetMap contributors\nOpen Database License',
      pretendard: '© Kil Hyung-jin\nSIL Open Font License 1.1',
    },
  },
  understood: 'OK',
} as const;
