import type { Lesson } from '../lesson';

export const en: Lesson[] = [
  {
    theme: 'A capital drawn on a grid',
    objectives: [
      'Read the plan of 794 in today’s streets.',
      'Explain why the city drifted east of its own axis.',
    ],
    reflectionPrompts: [
      'Where did you feel the old grid under the modern city, and where did it vanish?',
      'Which shaped Kyoto more: the plan, the ground, or whoever held power?',
    ],
    stops: [
      {
        title: 'The city as it was meant to be',
        activity:
          'Find Suzaku Avenue on the 1:1,000 model of Heian-kyō, then locate Senbon Street, its successor, on your own map. Mark where the city centre lies today.',
        whyItMatters:
          'Heian-kyō was laid out in 794 on the pattern of Chang’an, in two matching halves. The damp western half never filled up: an early lesson in what terrain does to a perfect plan.',
        questions: [
          'Which parts of the model look empty, and what water runs near them?',
          'How wide is the main avenue beside the houses that line it?',
        ],
      },
      {
        title: 'Power overwrites the plan',
        activity:
          'Before going in, walk the eastern moat along Horikawa Street and compare the line of the wall with the line of the road. Inside, count the turns between the gate and the palace.',
        whyItMatters:
          'The Tokugawa shoguns set this castle across the old blocks in 1603. It sits about three degrees off the grid, so two surveys made eight centuries apart meet at one kerb.',
        questions: [
          'Where does the gap between moat and street widen?',
          'Which streets stop at the moat, and where does their traffic go?',
        ],
      },
      {
        title: 'What is left of an emperor’s garden',
        activity:
          'Walk round the pond and time yourself. Then stand on the north side and look towards the castle, across ground that was once part of the garden.',
        whyItMatters:
          'This garden once covered eight blocks beside the palace. The castle took much of its land and its spring water, yet the pond remains one of the few fixed points from the first plan.',
        questions: [
          'What presses against the garden’s edges today?',
          'What do people come here to do, and might that be why it survived?',
        ],
      },
    ],
  },
  {
    theme: 'Water for a modern city',
    objectives: [
      'Explain how one canal supplied transport, power and drinking water.',
      'Compare planning by infrastructure with yesterday’s planning by grid.',
    ],
    reflectionPrompts: [
      'Kyoto answered decline with engineering. What would the same bet look like today?',
      'When does an intrusion become heritage? Use something you saw.',
    ],
    stops: [
      {
        title: 'A city bets on a canal',
        activity:
          'Follow the canal from Lake Biwa to the Kamo River on the survey drawings and models. List each use the water was put to, in the order it was added.',
        whyItMatters:
          'After the emperor left for Tokyo in 1869, Kyoto lost people and purpose. The canal, finished in 1890, was its recovery plan, and went on to power Japan’s first electric streetcars.',
        questions: [
          'Which use was added while the canal was already being dug?',
          'How do the exhibits speak of the labourers, compared with the engineers?',
        ],
      },
      {
        title: 'Boats that climbed a hill',
        activity:
          'Walk up between the rails to the boat cradle. Pace out the gauge, and sketch the slope with the water level at each end.',
        whyItMatters:
          'The canal drops about 36 metres here, so boats rode the slope on rails. The same fall drove a power station: an obstacle to one system was the resource of another.',
        questions: [
          'Where does the water go while the boats take the rails?',
          'The line stopped in 1948. What public use has the land found since?',
        ],
      },
      {
        title: 'Brick arches in a Zen temple',
        activity:
          'Look at the arches from the temple’s main path, then climb to see the water running along the top. Photograph one view where they intrude and one where they belong.',
        whyItMatters:
          'A Western-style aqueduct was driven through the grounds of a great Zen temple, and is now protected itself. It tests any simple rule about what suits a historic setting.',
        questions: [
          'Which temple buildings does the line avoid?',
          'Would you approve it if the bricks were new?',
        ],
      },
    ],
  },
  {
    theme: 'Life inside the block',
    objectives: [
      'See how residents adapted blocks that were laid out for a court.',
      'Weigh conservation against tourism in streets that are still lived in.',
    ],
    reflectionPrompts: [
      'What have neighbours achieved here that neither emperor nor engineer could?',
      'If you could write one rule for these streets, what would it be, and who would pay for it?',
    ],
    stops: [
      {
        title: 'The school the neighbours built',
        activity:
          'Walk the corridors and yard of the former Meirin Elementary School. Note which spaces were plainly meant for adults as well as for children.',
        whyItMatters:
          'In 1869 Kyoto’s neighbourhoods opened 64 schools, before Japan had a national school system. Their districts still organise local life, even where the school has become something else.',
        questions: [
          'What in the building shows the wealth of the cloth merchants around it?',
          'What had to change to turn classrooms into studios?',
        ],
      },
      {
        title: 'A lane through the middle',
        activity:
          'Enter from Shijō Street and follow the lane round its bends to Ayanokōji. Pace the width of three house fronts. These are homes, so keep quiet and ask before taking photographs.',
        whyItMatters:
          'Blocks about 120 metres square left their centres out of reach. Lanes like this one opened them up, and now pose a hard choice between wooden townscape and fire safety.',
        questions: [
          'How many steps from Shijō does the traffic noise fade?',
          'What precautions against fire can you spot?',
        ],
      },
      {
        title: 'A market on cold water',
        activity:
          'Walk the whole arcade once. On the way back, tally the shops that sell ingredients against those that sell snacks to visitors.',
        whyItMatters:
          'Cool groundwater let fish dealers store their goods here long before refrigerators. The street has kept its form while its trade has changed, which no building rule can prevent.',
        questions: [
          'Where could a neighbour still buy tonight’s dinner?',
          'How do deliveries get through a street this narrow?',
        ],
      },
      {
        title: 'Rules for a narrow street',
        activity:
          'Walk the lane at dusk, looking up at signs and eaves. Then cross the river and study the same buildings from behind.',
        whyItMatters:
          'This strip grew on land gained when the Kamo River was embanked around 1670. Its own association has since pressed for smaller signs and buried cables: planning from the bottom up.',
        questions: [
          'What is missing overhead, compared with the streets nearby?',
          'Where does private space end on the river side?',
        ],
      },
    ],
  },
];
