import type { FieldMethods } from '../lesson';

export const en: FieldMethods = ({ city, topic }) => [
  [
    {
      title: 'Start with the evidence',
      activity:
        'List five things you can see that bear on your topic, without explaining any of them yet.',
      whyItMatters: `A plain list now gives you something to test your later ideas about ${topic} against.`,
      questions: [
        'What did you notice only after ten minutes?',
        'Which item on your list would a photograph miss?',
      ],
    },
    {
      title: 'Who tells the story',
      activity:
        'Find one sign or label, note who wrote it, and rewrite it from another point of view.',
      whyItMatters: `What ${city} chooses to say about ${topic} is evidence too.`,
      questions: [
        'Whose voice is missing from the signs?',
        'What does the place show that its signs do not say?',
      ],
    },
    {
      title: 'Take its measure',
      activity: 'Pace out one space and draw a rough plan of it.',
      whyItMatters: `Sizes and distances reveal priorities that books on ${topic} take for granted.`,
      questions: [
        'What has been given the most room?',
        'What is larger or smaller than you had imagined?',
      ],
    },
  ],
  [
    {
      title: 'The oldest trace',
      activity:
        'Look for the oldest thing you can date, and note how you dated it.',
      whyItMatters: `Beginnings set limits that the later history of ${topic} had to work within.`,
      questions: [
        'What is your evidence for its age?',
        'Why was this kept when other things were not?',
      ],
    },
    {
      title: 'Seams and repairs',
      activity: 'Photograph three spots where old meets new.',
      whyItMatters:
        'Each alteration marks a moment when someone’s needs changed.',
      questions: [
        'Which change came first, and how can you tell?',
        'Has the repair been hidden or put on show?',
      ],
    },
    {
      title: 'Then and now',
      activity:
        'Find an old picture of this place and stand where it was made.',
      whyItMatters: `Two views from one spot separate what lasts in ${topic} from what was only a fashion.`,
      questions: [
        'What has stayed exactly where it was?',
        'Who would miss what has gone?',
      ],
    },
  ],
  [
    {
      title: 'The work behind the scenes',
      activity:
        'Note every job being done around you, including the unglamorous ones.',
      whyItMatters: `Routine work carries knowledge of ${topic} that is rarely written down.`,
      questions: [
        'Which task would be missed first if it stopped?',
        'Which tools look most used?',
      ],
    },
    {
      title: 'Regulars and visitors',
      activity: 'For ten minutes, count who stays and who only passes through.',
      whyItMatters:
        'How a place is used often differs from what it was meant for.',
      questions: [
        'How can you tell a regular from a visitor?',
        'Who is not here at all?',
      ],
    },
    {
      title: 'One good question',
      activity:
        'Ask someone who has a moment what has changed since they first came.',
      whyItMatters: `A first-hand account can unsettle the official story of ${topic}.`,
      questions: [
        'What did they mention first?',
        'Can you see any trace of the change they described?',
      ],
    },
    {
      title: 'Unwritten rules',
      activity:
        'Write down three rules that people follow although no sign states them.',
      whyItMatters: `Habits show what people in ${city} consider too obvious to explain.`,
      questions: [
        'How does a newcomer learn what to do here?',
        'What happens when someone gets it wrong?',
      ],
    },
  ],
  [
    {
      title: 'Follow one material',
      activity: 'Choose one material and work out where it came from.',
      whyItMatters: `Materials tie ${topic} to trade, skill and landscape far beyond the city.`,
      questions: [
        'Where has it worn, and where has it lasted?',
        'What would be used in its place today?',
      ],
    },
    {
      title: 'Who pays',
      activity:
        'Look for the names of owners, donors and sponsors, and for prices.',
      whyItMatters: `Funding decides which ideas about ${topic} are put into practice.`,
      questions: [
        'Whose name is displayed most prominently?',
        'Where can you see that money ran short?',
      ],
    },
    {
      title: 'In and out',
      activity: 'Trace how people, goods and waste enter and leave.',
      whyItMatters: 'Flows expose the connections that a still view hides.',
      questions: [
        'Where do things queue or pile up?',
        'Which route is kept out of sight?',
      ],
    },
  ],
  [
    {
      title: 'Kept or replaced',
      activity:
        'Pick one thing that has been protected and one that has been replaced.',
      whyItMatters: `Every act of preservation is a judgement about what counts in ${topic}.`,
      questions: [
        'What reason is given for the protection?',
        'Seeing both, would you have chosen the same way?',
      ],
    },
    {
      title: 'Edges and thresholds',
      activity: 'Walk the boundary and mark each point where access changes.',
      whyItMatters: 'Boundaries show who is meant to benefit.',
      questions: [
        'Where do you first feel that you need permission?',
        'Could a wheelchair follow your path?',
      ],
    },
    {
      title: 'Competing uses',
      activity:
        'Find a spot that two groups want for different purposes, and watch it.',
      whyItMatters: `Small frictions make the larger arguments about ${topic} visible.`,
      questions: [
        'Who gives way to whom?',
        'What has been added to keep the peace?',
      ],
    },
    {
      title: 'The counter-example',
      activity: 'Search for one thing that contradicts your best idea so far.',
      whyItMatters: `An idea about ${topic} is worth keeping only if it survives an awkward case.`,
      questions: [
        'What here does not fit your explanation?',
        'Is it an exception, or a sign of another pattern?',
      ],
    },
  ],
  [
    {
      title: 'Borrowed ideas',
      activity:
        'Find a form, a word or a technique that came from somewhere else.',
      whyItMatters: `Borrowings place ${city} within the wider history of ${topic}.`,
      questions: [
        'What was altered to make it fit here?',
        'Is its origin acknowledged anywhere?',
      ],
    },
    {
      title: 'Only here',
      activity:
        'Note three things that depend on the local climate, ground or language.',
      whyItMatters: `Local conditions explain why ${topic} differs from city to city.`,
      questions: [
        'What can you hear or smell that you would not at home?',
        'How would this place work in another season?',
      ],
    },
    {
      title: 'A twin at home',
      activity:
        'Think of the nearest equivalent at home and list the differences.',
      whyItMatters: `Comparison turns impressions of ${topic} into claims you can test.`,
      questions: [
        'Which difference strikes you first?',
        'Which problem have both places had to solve?',
      ],
    },
  ],
  [
    {
      title: 'Signs of change',
      activity: 'Look for whatever is newest, temporary or still being built.',
      whyItMatters: `Experiments hint at the future of ${topic} before any report does.`,
      questions: [
        'What is being tried out here?',
        'What would show that it had worked?',
      ],
    },
    {
      title: 'Fifty years on',
      activity: 'Sketch one view as you expect it to look in fifty years.',
      whyItMatters: 'A forecast forces you to say which forces matter most.',
      questions: [
        'What already looks under strain?',
        'What would people fight to keep?',
      ],
    },
    {
      title: 'Your own account',
      activity:
        'Sit down with your first day’s list and write a hundred words on what you would now add.',
      whyItMatters: `Putting ${topic} into your own words shows what you have really learned.`,
      questions: [
        'What do you see here that you would have missed on the first day?',
        'What can you still not explain?',
      ],
    },
  ],
];
