import type { Lesson } from '../lesson';

export const fr: Lesson[] = [
  {
    theme: 'Une capitale tracée en damier',
    objectives: [
      'Lire le plan de 794 dans les rues d’aujourd’hui.',
      'Expliquer pourquoi la ville a glissé à l’est de son axe.',
    ],
    reflectionPrompts: [
      'Où avez-vous senti l’ancien damier sous la ville moderne, et où s’efface-t-il ?',
      'Qu’est-ce qui a le plus façonné Kyoto : le plan, le sol ou le pouvoir ?',
    ],
    stops: [
      {
        title: 'La ville telle qu’on la voulait',
        activity:
          'Repérez l’avenue Suzaku sur la maquette de Heian-kyō au 1/1 000, puis la rue Senbon, son héritière, sur votre carte. Marquez le centre actuel.',
        whyItMatters:
          'Heian-kyō fut tracée en 794 sur le modèle de Chang’an, en deux moitiés symétriques. Celle de l’ouest, humide, ne s’est jamais remplie : le terrain a vite corrigé le plan parfait.',
        questions: [
          'Quelles parties de la maquette semblent vides, et quelle eau coule à côté ?',
          'Quelle est la largeur de l’avenue, comparée aux maisons qui la bordent ?',
        ],
      },
      {
        title: 'Le pouvoir réécrit le plan',
        activity:
          'Avant d’entrer, longez la douve par la rue Horikawa et comparez la ligne du mur à celle de la chaussée. À l’intérieur, comptez les virages entre la porte et le palais.',
        whyItMatters:
          'Les Tokugawa ont posé ce château sur les anciens îlots en 1603. Il dévie d’environ trois degrés : deux arpentages séparés par huit siècles se rencontrent sur un même trottoir.',
        questions: [
          'Où l’écart entre la douve et la rue s’élargit-il ?',
          'Quelles rues butent sur la douve, et où part leur circulation ?',
        ],
      },
      {
        title: 'Les restes d’un jardin impérial',
        activity:
          'Faites le tour de l’étang en vous chronométrant. Placez-vous ensuite au nord et regardez le château, par-delà un terrain qui appartenait au jardin.',
        whyItMatters:
          'Ce jardin couvrait huit îlots à côté du palais. Le château lui a pris des terres et ses sources, mais l’étang reste l’un des rares points fixes du premier plan.',
        questions: [
          'Qu’est-ce qui enserre le jardin aujourd’hui ?',
          'Que vient-on y faire, et est-ce la raison de sa survie ?',
        ],
      },
    ],
  },
  {
    theme: 'De l’eau pour une ville moderne',
    objectives: [
      'Expliquer comment un canal a fourni transport, énergie et eau potable.',
      'Comparer l’urbanisme des réseaux à celui du damier, vu hier.',
    ],
    reflectionPrompts: [
      'Kyoto a répondu au déclin par le génie civil. Quel serait ce pari aujourd’hui ?',
      'Quand une intrusion devient-elle patrimoine ? Partez d’une chose vue.',
    ],
    stops: [
      {
        title: 'Une ville parie sur un canal',
        activity:
          'Suivez le canal du lac Biwa à la rivière Kamo sur les relevés et les maquettes. Listez les usages de l’eau dans l’ordre de leur apparition.',
        whyItMatters:
          'Après le départ de l’empereur pour Tokyo en 1869, Kyoto perdit des habitants et sa raison d’être. Achevé en 1890, le canal fut son plan de relance et alimenta le premier tramway électrique du Japon.',
        questions: [
          'Quel usage fut ajouté en plein chantier ?',
          'Comment l’exposition parle-t-elle des ouvriers, et comment des ingénieurs ?',
        ],
      },
      {
        title: 'Des bateaux à flanc de colline',
        activity:
          'Montez entre les rails jusqu’au chariot porte-bateau. Mesurez l’écartement en pas et dessinez la pente, avec le niveau de l’eau à chaque bout.',
        whyItMatters:
          'Le canal chute ici d’environ 36 mètres, et les bateaux passaient donc sur des rails. La même chute faisait tourner une centrale : l’obstacle d’un système était la ressource d’un autre.',
        questions: [
          'Par où passe l’eau pendant que les bateaux prennent les rails ?',
          'La ligne s’est arrêtée en 1948. Quel usage public le terrain a-t-il trouvé ?',
        ],
      },
      {
        title: 'Des arches de brique dans un temple zen',
        activity:
          'Regardez les arches depuis l’allée du temple, puis montez voir l’eau couler au sommet. Photographiez une vue où elles détonnent et une où elles se fondent dans le décor.',
        whyItMatters:
          'Cet aqueduc à l’occidentale a traversé un grand temple zen avant d’être protégé à son tour. Il met à l’épreuve toute règle simple sur ce qui convient à un site historique.',
        questions: [
          'Quels bâtiments du temple le tracé évite-t-il ?',
          'L’autoriseriez-vous si les briques étaient neuves ?',
        ],
      },
    ],
  },
  {
    theme: 'La vie au cœur de l’îlot',
    objectives: [
      'Voir comment les habitants ont adapté des îlots tracés pour la cour impériale.',
      'Mettre en balance conservation et tourisme dans des rues habitées.',
    ],
    reflectionPrompts: [
      'Qu’ont réussi les habitants, que ni l’empereur ni l’ingénieur ne pouvaient faire ?',
      'Quelle règle écririez-vous pour ces rues, et qui en paierait le prix ?',
    ],
    stops: [
      {
        title: 'L’école bâtie par le quartier',
        activity:
          'Parcourez les couloirs et la cour de l’ancienne école Meirin. Notez les espaces visiblement conçus aussi pour les adultes.',
        whyItMatters:
          'En 1869, les quartiers de Kyoto ouvrirent 64 écoles, avant tout système scolaire national. Leurs secteurs organisent encore la vie locale, même là où l’école a changé d’usage.',
        questions: [
          'Où se lit la richesse des marchands d’étoffes du voisinage ?',
          'Qu’a-t-il fallu changer pour transformer les classes en ateliers ?',
        ],
      },
      {
        title: 'Une ruelle en plein milieu',
        activity:
          'Entrez par la rue Shijō et suivez les coudes jusqu’à Ayanokōji. Mesurez trois façades en pas. Des gens vivent ici : parlez bas et demandez avant de photographier.',
        whyItMatters:
          'Des îlots d’environ 120 mètres de côté laissaient leur centre inaccessible. Les ruelles les ont ouverts, et imposent aujourd’hui un choix difficile entre bâti de bois et sécurité incendie.',
        questions: [
          'À combien de pas de Shijō le bruit des voitures s’éteint-il ?',
          'Quelles précautions contre le feu repérez-vous ?',
        ],
      },
      {
        title: 'Un marché sur l’eau froide',
        activity:
          'Parcourez toute la galerie. Au retour, comptez les boutiques d’ingrédients et celles qui vendent des en-cas aux visiteurs.',
        whyItMatters:
          'Une nappe fraîche permettait d’y conserver le poisson bien avant les réfrigérateurs. La rue a gardé sa forme mais changé de commerce, ce qu’aucune règle de construction n’empêche.',
        questions: [
          'Où un voisin peut-il encore acheter son dîner ?',
          'Comment livre-t-on dans une rue si étroite ?',
        ],
      },
      {
        title: 'Des règles pour une rue étroite',
        activity:
          'Suivez la ruelle au crépuscule en observant enseignes et avant-toits. Traversez ensuite la rivière pour voir l’arrière des mêmes maisons.',
        whyItMatters:
          'Cette bande de terre est née de l’endiguement de la Kamo, vers 1670. Son association a depuis obtenu des enseignes plus petites et des câbles enterrés : un urbanisme venu d’en bas.',
        questions: [
          'Que manque-t-il au-dessus de vous, par rapport aux rues voisines ?',
          'Où finit l’espace privé du côté de la rivière ?',
        ],
      },
    ],
  },
];
