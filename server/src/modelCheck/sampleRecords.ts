import { LIMITS, type ReportItem, type ReportRequest } from '@temavia/contract';

const DAYS = [
  ['Read the grid of the old capital', 'Kyoto Imperial Palace'],
  ['Trace the water supply', 'Lake Biwa Canal Museum'],
  ['Explain the shape of a townhouse plot', 'Nishijin'],
  ['Weigh the height limits', 'Kyoto Station'],
  ['See how the river is held back', 'Kamo River'],
  ['Learn who decides on conservation', 'Gion'],
  ['Compare the centre with a planned suburb', 'Rakusai New Town'],
] as const;

const ITEMS: Omit<ReportItem, 'id'>[] = [
  {
    kind: 'reflection',
    dayIndex: 0,
    about: 'Where does the grid break down?',
    text: 'The palace is not at the top of the central axis as I expected. The whole city seems to have slid east.',
  },
  {
    kind: 'photo',
    dayIndex: 1,
    about: 'Why are there rails on this slope?',
    text: 'This is probably the Keage Incline, which carried canal boats on trolleys between two water levels.',
  },
  {
    kind: 'translation',
    dayIndex: 2,
    text: '修理できる大工さんが減っています。 → There are fewer and fewer carpenters who can do the repairs.',
  },
  {
    kind: 'reflection',
    dayIndex: 3,
    text: 'From the station roof I could see hills on three sides. Do the height limits protect the view or the house prices?',
  },
  {
    kind: 'translation',
    dayIndex: 4,
    text: 'Where is the bus stop? → バス停はどこですか。',
  },
  {
    kind: 'reflection',
    dayIndex: 5,
    about: 'What is kept, and for whom?',
    text: 'The fronts are perfect but three of them hid car parks. My guess is that the rules cover only what the street sees.',
  },
];

/** An invented week with a highlight due each day: the longest report to write. */
export const WEEK_RECORD: ReportRequest = {
  city: 'Kyoto',
  topic: 'urban planning',
  nativeLang: 'en',
  days: DAYS.map(([objective, place], index) => ({
    index,
    objectives: [objective],
    visited: [place],
  })),
  items: ITEMS.map((item, index) => ({ ...item, id: `item-${index}` })),
};

const JAPANESE_NOTE =
  '町家の間口は狭く、奥行きが深い。通り庭を抜ける風で、奥の部屋まで涼しかった。';

/** The longest prompt that the server ever sends. */
export const LARGEST_RECORD: ReportRequest = {
  ...WEEK_RECORD,
  nativeLang: 'ko',
  items: Array.from({ length: LIMITS.reportItems }, (_, index) => ({
    id: `item-${index}`,
    kind: 'reflection',
    dayIndex: index % DAYS.length,
    text: `${index + 1}軒目。${JAPANESE_NOTE.repeat(10)}`,
  })),
};
