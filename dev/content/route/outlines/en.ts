import type { Outlines } from '../lesson';

export const en: Outlines = ({ city, topic }) => [
  [
    {
      theme: 'First bearings',
      objectives: [
        `Map where ${topic} can be seen in ${city}.`,
        'Write down three assumptions to test during the trip.',
      ],
      reflectionPrompts: [
        'What did you expect to find, and what did you find instead?',
        'Which detail of today would you show someone first, and why?',
      ],
    },
    {
      theme: 'How it came to be',
      objectives: [
        `Trace how ${topic} took shape in ${city}.`,
        'Check yesterday’s assumptions against older evidence.',
      ],
      reflectionPrompts: [
        'Which decision from the past still shapes what you saw today?',
        'What has disappeared, and how could you tell?',
      ],
    },
    {
      theme: 'The people behind it',
      objectives: [
        `Learn what ${topic} means to the people who live with it.`,
        'Set their accounts beside the history you traced yesterday.',
      ],
      reflectionPrompts: [
        'What did someone tell you that no sign could have?',
        'Whose work had you overlooked until today?',
      ],
    },
    {
      theme: 'How it works',
      objectives: [
        `Identify the materials, money and rules behind ${topic}.`,
        'Draw one diagram that links today’s three places.',
      ],
      reflectionPrompts: [
        'Which hidden dependency surprised you most?',
        'Where is the system you saw most fragile?',
      ],
    },
    {
      theme: 'Points of dispute',
      objectives: [
        `Find a live disagreement about ${topic} in ${city}.`,
        'State each side so that its supporters would agree.',
      ],
      reflectionPrompts: [
        'Which view was hardest to take seriously, and what is right about it?',
        'What evidence would change your mind?',
      ],
    },
    {
      theme: 'A wider view',
      objectives: [
        `Separate what is local about ${topic} from what is found everywhere.`,
        'Compare today’s places with one you know well.',
      ],
      reflectionPrompts: [
        'What could your own city learn from today?',
        'What would not survive being moved elsewhere?',
      ],
    },
    {
      theme: 'What comes next',
      objectives: [
        `Judge where ${topic} is heading in ${city}.`,
        'Bring the week together in one claim and one open question.',
      ],
      reflectionPrompts: [
        'How would you now explain your topic to a friend?',
        'Which question will you take to the next city?',
      ],
    },
  ],
  [
    {
      theme: 'Learning to look',
      objectives: [
        `Collect the first clues to ${topic} in the streets of ${city}.`,
        `Tell what you can see in ${city} from what you have only read.`,
      ],
      reflectionPrompts: [
        'What surprised you most today?',
        'What did you walk past at first, and what made you turn back?',
      ],
    },
    {
      theme: 'Layers of time',
      objectives: [
        `Put the traces of ${topic} in order, from oldest to newest.`,
        `Name one turning point that changed ${city}.`,
      ],
      reflectionPrompts: [
        'What was one of today’s places first made for?',
        'Which period has left the least behind, and why might that be?',
      ],
    },
    {
      theme: 'Everyday life',
      objectives: [
        `Observe how ${topic} enters an ordinary working day.`,
        `Hear how one resident would describe ${city}.`,
      ],
      reflectionPrompts: [
        'Which remark from today will you remember?',
        'When did you feel most like an outsider?',
      ],
    },
    {
      theme: 'Under the surface',
      objectives: [
        `Follow one supply chain behind ${topic} from start to finish.`,
        `Work out who pays for what you see in ${city}.`,
      ],
      reflectionPrompts: [
        'What would stop first if the money ran out?',
        'Which part of the chain stayed out of sight?',
      ],
    },
    {
      theme: 'Winners and losers',
      objectives: [
        `Weigh who gains and who loses from decisions about ${topic}.`,
        `Find a compromise that ${city} has made, and judge it.`,
      ],
      reflectionPrompts: [
        'Whose side did you take without noticing?',
        'What would a fairer outcome look like?',
      ],
    },
    {
      theme: 'Ideas that travel',
      objectives: [
        `Spot what ${topic} owes to other places.`,
        `Pick out one thing that only ${city} could have produced.`,
      ],
      reflectionPrompts: [
        'What felt familiar today, although you are far from home?',
        'Which idea would you take home, and how would you adapt it?',
      ],
    },
    {
      theme: 'Looking ahead',
      objectives: [
        `Sketch two possible futures for ${topic}.`,
        `Sum up what ${city} has taught you in three sentences.`,
      ],
      reflectionPrompts: [
        'Which of your first impressions would you now correct?',
        'What would you come back to check in ten years?',
      ],
    },
  ],
  [
    {
      theme: 'The city as a source',
      objectives: [
        `Frame one question about ${topic} that ${city} can answer.`,
        `Try three ways of studying ${topic}: listing, reading and measuring.`,
      ],
      reflectionPrompts: [
        'Which idea that you brought with you did not survive the day?',
        'How would you sharpen your question tonight?',
      ],
    },
    {
      theme: 'Back to the beginning',
      objectives: [
        `Date the earliest evidence of ${topic} that you can find.`,
        `Compare ${city} today with an old picture of it.`,
      ],
      reflectionPrompts: [
        'Why did things begin here, and not somewhere else?',
        'What would a visitor from a century ago still recognise?',
      ],
    },
    {
      theme: 'Local knowledge',
      objectives: [
        `Find out who knows most about ${topic}, and how they learned it.`,
        `Describe one habit that sets ${city} apart.`,
      ],
      reflectionPrompts: [
        'What did you learn today only by asking?',
        'Whom would you still like to meet, and what would you ask?',
      ],
    },
    {
      theme: 'Cause and effect',
      objectives: [
        `Explain one thing about ${topic} through its costs and materials.`,
        `Trace what flows into and out of ${city}.`,
      ],
      reflectionPrompts: [
        'Which small cause turned out to have a large effect?',
        'Where does your explanation still rest on a guess?',
      ],
    },
    {
      theme: 'Put to the test',
      objectives: [
        `Test your best idea about ${topic} against an awkward case.`,
        `Compare what ${city} protects with what it lets go.`,
      ],
      reflectionPrompts: [
        'What did you see today that you would rather have ignored?',
        'How would a critic answer you?',
      ],
    },
    {
      theme: 'Here and elsewhere',
      objectives: [
        `Choose three measures for comparing ${topic} across cities.`,
        `Apply them to ${city} and to your home town.`,
      ],
      reflectionPrompts: [
        'Which difference shrank when you looked closely?',
        'Which city should you compare next, and why?',
      ],
    },
    {
      theme: 'Drawing conclusions',
      objectives: [
        `Answer your first question about ${topic}, with evidence.`,
        `Propose one change that would suit ${city}.`,
      ],
      reflectionPrompts: [
        'Which place taught you the most?',
        'What is your answer still missing?',
      ],
    },
  ],
];
