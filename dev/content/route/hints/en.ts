import type { Hints } from '../lesson';

export const en: Hints = {
  kinds: {
    museum: {
      openings: [
        'Choose one room and give it half an hour.',
        'Walk through once without stopping, then return to what stayed with you.',
      ],
      value: 'A collection shows what a city has judged worth keeping.',
    },
    library: {
      openings: [
        'Ask at the desk for the local collection; original documents may need booking.',
        'Browse the shelves on the city itself.',
      ],
      value: 'Written records let you check what the streets only suggest.',
    },
    campus: {
      openings: [
        'Walk the public parts of the campus and read the noticeboards.',
        'Start where students gather between classes.',
      ],
      value:
        'A university is where a city’s questions are still being worked on.',
    },
    worship: {
      openings: [
        'Sit quietly for a while, and respect any ceremony under way.',
        'Follow the path a worshipper takes from the entrance.',
      ],
      value:
        'Sacred places keep forms and customs longer than their surroundings do.',
    },
    landmark: {
      openings: [
        'View it from a distance first, then from close by.',
        'Walk all the way round before you look at the front.',
      ],
      value: 'A landmark records how those who built it wished to be seen.',
    },
    street: {
      openings: [
        'Walk up one side and back down the other.',
        'Read the ground floors first, then the storeys above.',
      ],
      value:
        'A street gathers many small decisions that nobody planned together.',
    },
    market: {
      openings: [
        'Make one full round before you buy anything.',
        'Come early, while the stalls are being set up.',
      ],
      value: 'A market shows what people need, value and can afford.',
    },
    park: {
      openings: [
        'Follow the main path, then the one that locals take.',
        'Find a seat with a wide view.',
      ],
      value:
        'Open ground in a city stays open only because someone defends it.',
    },
    waterside: {
      openings: [
        'Follow the water for a few hundred metres.',
        'Find a spot from which you can see both banks.',
      ],
      value: 'Water decided where a city could grow, trade and build.',
    },
    workshop: {
      openings: [
        'See which workspaces are open to visitors.',
        'Look for work in progress rather than finished pieces.',
      ],
      value: 'Where things are made, you can see methods as well as results.',
    },
    station: {
      openings: [
        'Stand aside in the main hall and watch one wave of arrivals.',
        'Leave by the front, then by the back.',
      ],
      value: 'A station concentrates a city’s ties to everywhere else.',
    },
  },
  tips: {
    student: [
      'Ask about a student rate wherever there is a fee.',
      'Note one detail that could open an essay.',
      'Have lunch where local students eat, and compare notes.',
      'Keep track of what the day costs, and what was free.',
      'Look out for a notice of a free public lecture.',
      'Find out which local course covers this subject.',
      'Turn your notes into a five-minute talk for classmates.',
    ],
    researcher: [
      'Record each source fully enough to cite it.',
      'Find out which archive holds the records; access may need booking.',
      'Ask who studies this locally, and how to reach them.',
      'Note what data would confirm your observation.',
      'Check whether a seminar or talk on it is open to guests.',
      'Write down the criteria for a comparative study.',
      'Draft a message to one possible collaborator.',
    ],
    creator: [
      'Collect three colours and one texture in your sketchbook.',
      'Copy one old detail by hand to learn how it was made.',
      'Ask where local makers have their studios.',
      'Note one joint or finish to try in your own work.',
      'Record a minute of the sound of the place.',
      'Look out for open calls and residencies.',
      'Rough out a piece that could only have begun here.',
    ],
    lifelong: [
      'Take your time, and ask whether a guide is available.',
      'Place what you see beside world events of the same years.',
      'Ask someone knowledgeable what visitors tend to miss.',
      'Relate it to something from your own working life.',
      'Ask for one book that locals would recommend.',
      'Follow one side interest, just for the pleasure of it.',
      'Choose what you will read next at home.',
    ],
  },
};
