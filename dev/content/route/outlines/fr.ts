import type { Outlines } from '../lesson';

export const fr: Outlines = ({ city, topic }) => [
  [
    {
      theme: 'Premiers repères',
      objectives: [
        `Parcourir ${city} et repérer où le thème ${topic} se donne à voir.`,
        'Noter trois hypothèses à vérifier pendant le voyage.',
      ],
      reflectionPrompts: [
        'Que pensiez-vous trouver, et qu’avez-vous trouvé à la place ?',
        'Quel détail du jour montreriez-vous en premier, et pourquoi ?',
      ],
    },
    {
      theme: 'Aux origines',
      objectives: [
        `Retracer la façon dont le thème ${topic} a marqué ${city}.`,
        'Confronter les hypothèses d’hier à des traces plus anciennes.',
      ],
      reflectionPrompts: [
        'Quelle décision passée façonne encore ce que vous avez vu ?',
        'Qu’est-ce qui a disparu, et comment l’avez-vous su ?',
      ],
    },
    {
      theme: 'Celles et ceux qui y travaillent',
      objectives: [
        `Comprendre ce que le thème ${topic} représente pour les habitants.`,
        'Comparer leurs récits à l’histoire retracée hier.',
      ],
      reflectionPrompts: [
        'Que vous a-t-on dit qu’aucun panneau n’aurait pu vous apprendre ?',
        'Quel travail vous avait échappé jusqu’ici ?',
      ],
    },
    {
      theme: 'Les rouages',
      objectives: [
        `Identifier les matériaux, l’argent et les règles derrière le thème ${topic}.`,
        'Relier les trois lieux du jour dans un schéma.',
      ],
      reflectionPrompts: [
        'Quelle dépendance cachée a été la plus inattendue ?',
        'Où le système observé est-il le plus fragile ?',
      ],
    },
    {
      theme: 'Sujets de débat',
      objectives: [
        `Trouver un désaccord actuel autour du thème ${topic}.`,
        'Formuler chaque position de façon que ses partisans s’y reconnaissent.',
      ],
      reflectionPrompts: [
        'Quel avis était le plus dur à entendre, et qu’a-t-il de juste ?',
        'Quelle preuve vous ferait changer d’avis ?',
      ],
    },
    {
      theme: 'Élargir le regard',
      objectives: [
        `Distinguer, dans le thème ${topic}, le local de l’universel.`,
        'Comparer les lieux du jour à un lieu familier.',
      ],
      reflectionPrompts: [
        'De quoi votre ville pourrait-elle s’inspirer ici ?',
        'Qu’est-ce qui serait impossible à transposer ailleurs ?',
      ],
    },
    {
      theme: 'Et demain ?',
      objectives: [
        `Imaginer comment le thème ${topic} va transformer ${city}.`,
        'Résumer la semaine en une thèse et une question ouverte.',
      ],
      reflectionPrompts: [
        'Comment expliqueriez-vous maintenant votre sujet à un proche ?',
        'Quelle question emporterez-vous dans la prochaine ville ?',
      ],
    },
  ],
  [
    {
      theme: 'Apprendre à regarder',
      objectives: [
        `Arpenter ${city} en quête de premiers indices sur le thème ${topic}.`,
        `Distinguer ce que montre ${city} de ce qu’en disent les livres.`,
      ],
      reflectionPrompts: [
        'Quelle a été la plus grande surprise de la journée ?',
        'Qu’aviez-vous d’abord manqué, et pourquoi avoir fait demi-tour ?',
      ],
    },
    {
      theme: 'Les strates du temps',
      objectives: [
        `Classer les traces du thème ${topic}, de la plus ancienne à la plus récente.`,
        `Nommer un tournant qui a transformé ${city}.`,
      ],
      reflectionPrompts: [
        'À quoi l’un des lieux du jour servait-il à l’origine ?',
        'Quelle époque a laissé le moins de traces, et pourquoi ?',
      ],
    },
    {
      theme: 'Au quotidien',
      objectives: [
        `Observer la place du thème ${topic} dans une journée ordinaire.`,
        `Écouter un habitant raconter ${city}.`,
      ],
      reflectionPrompts: [
        'Quelle parole entendue aujourd’hui retiendrez-vous ?',
        'À quel moment avez-vous le plus senti que vous veniez d’ailleurs ?',
      ],
    },
    {
      theme: 'Sous la surface',
      objectives: [
        `Suivre de bout en bout une filière liée au thème ${topic}.`,
        `Comprendre qui paie pour faire fonctionner ${city}.`,
      ],
      reflectionPrompts: [
        'Qu’est-ce qui s’arrêterait en premier, faute d’argent ?',
        'Quel maillon de la chaîne est resté invisible ?',
      ],
    },
    {
      theme: 'Gagnants et perdants',
      objectives: [
        `Évaluer à qui profitent les décisions liées au thème ${topic}.`,
        `Trouver un compromis qui a façonné ${city}, et le juger.`,
      ],
      reflectionPrompts: [
        'Quel parti avez-vous pris sans vous en apercevoir ?',
        'À quoi ressemblerait une issue plus juste ?',
      ],
    },
    {
      theme: 'Des idées qui voyagent',
      objectives: [
        `Repérer ce que le thème ${topic} doit à d’autres lieux.`,
        `Choisir une chose qui rend ${city} unique.`,
      ],
      reflectionPrompts: [
        'Qu’est-ce qui vous a paru familier, si loin de chez vous ?',
        'Quelle idée rapporteriez-vous, et comment l’adapter ?',
      ],
    },
    {
      theme: 'Voir plus loin',
      objectives: [
        `Esquisser deux avenirs possibles pour le thème ${topic}.`,
        `Résumer en trois phrases ce que vous a appris ${city}.`,
      ],
      reflectionPrompts: [
        'Laquelle de vos premières impressions corrigeriez-vous ?',
        'Que reviendriez-vous vérifier dans dix ans ?',
      ],
    },
  ],
  [
    {
      theme: 'La ville comme source',
      objectives: [
        `Aborder ${city} avec une question précise sur le thème ${topic}.`,
        `Étudier le thème ${topic} de trois façons\u00a0: lister, lire, mesurer.`,
      ],
      reflectionPrompts: [
        'Quelle idée reçue n’a pas résisté à cette journée ?',
        'Comment affineriez-vous votre question ce soir ?',
      ],
    },
    {
      theme: 'Retour aux débuts',
      objectives: [
        `Dater le plus ancien indice lié au thème ${topic}.`,
        `Comparer ${city} aujourd’hui à une image ancienne.`,
      ],
      reflectionPrompts: [
        'Pourquoi tout a-t-il commencé ici plutôt qu’ailleurs ?',
        'Que reconnaîtrait un visiteur d’il y a cent ans ?',
      ],
    },
    {
      theme: 'Savoirs locaux',
      objectives: [
        `Découvrir qui connaît le mieux le thème ${topic}, et d’où lui vient ce savoir.`,
        `Décrire une habitude qui distingue ${city}.`,
      ],
      reflectionPrompts: [
        'Qu’avez-vous appris seulement en posant la question ?',
        'Qui aimeriez-vous encore rencontrer, et pour lui demander quoi ?',
      ],
    },
    {
      theme: 'Causes et effets',
      objectives: [
        `Expliquer un aspect du thème ${topic} par ses coûts et ses matériaux.`,
        `Suivre les flux qui traversent ${city}.`,
      ],
      reflectionPrompts: [
        'Quelle petite cause a eu de grands effets ?',
        'Où votre explication repose-t-elle encore sur une supposition ?',
      ],
    },
    {
      theme: 'À l’épreuve des faits',
      objectives: [
        `Confronter votre meilleure idée sur le thème ${topic} à un cas gênant.`,
        `Comparer ce que protège ${city} à ce qu’on y laisse disparaître.`,
      ],
      reflectionPrompts: [
        'Qu’avez-vous vu que vous auriez préféré ignorer ?',
        'Que vous répondrait un contradicteur ?',
      ],
    },
    {
      theme: 'Ici et ailleurs',
      objectives: [
        `Choisir trois critères pour comparer des villes sur le thème ${topic}.`,
        `Évaluer ${city} et votre ville selon ces critères.`,
      ],
      reflectionPrompts: [
        'Quelle différence s’est estompée, vue de près ?',
        'Quelle ville comparer ensuite, et pourquoi ?',
      ],
    },
    {
      theme: 'L’heure du bilan',
      objectives: [
        `Répondre, preuves à l’appui, à votre première question sur le thème ${topic}.`,
        `Proposer un changement qui améliorerait ${city}.`,
      ],
      reflectionPrompts: [
        'Quel lieu vous a le plus appris ?',
        'Que manque-t-il encore à votre réponse ?',
      ],
    },
  ],
];
