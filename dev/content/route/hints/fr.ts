import type { Hints } from '../lesson';

export const fr: Hints = {
  kinds: {
    museum: {
      openings: [
        'Choisissez une salle et consacrez-lui une demi-heure.',
        'Faites un tour sans vous arrêter, puis revenez à ce qui vous reste en tête.',
      ],
      value: 'Une collection montre ce qu’une ville a jugé digne d’être gardé.',
    },
    library: {
      openings: [
        'Demandez le fonds local à l’accueil ; les originaux se consultent parfois sur réservation.',
        'Parcourez les rayons consacrés à la ville.',
      ],
      value: 'L’écrit permet de vérifier ce que la rue ne fait que suggérer.',
    },
    campus: {
      openings: [
        'Parcourez les parties publiques du campus et lisez les affiches.',
        'Commencez là où les étudiants se retrouvent entre deux cours.',
      ],
      value: 'À l’université, les questions d’une ville sont encore à l’étude.',
    },
    worship: {
      openings: [
        'Restez un moment en silence, sans gêner les cérémonies.',
        'Suivez depuis l’entrée le chemin des fidèles.',
      ],
      value:
        'Les lieux sacrés gardent formes et coutumes plus longtemps que leurs alentours.',
    },
    landmark: {
      openings: [
        'Regardez d’abord de loin, puis de près.',
        'Faites le tour complet avant de regarder la façade.',
      ],
      value: 'Un monument dit comment ses bâtisseurs voulaient être vus.',
    },
    street: {
      openings: [
        'Remontez un trottoir et redescendez par l’autre.',
        'Lisez d’abord les rez-de-chaussée, puis les étages.',
      ],
      value:
        'Une rue réunit mille petites décisions que personne n’a coordonnées.',
    },
    market: {
      openings: [
        'Faites un tour entier avant d’acheter.',
        'Venez tôt, pendant l’installation des étals.',
      ],
      value:
        'Un marché révèle les besoins, les goûts et les moyens des habitants.',
    },
    park: {
      openings: [
        'Suivez l’allée principale, puis celle des habitués.',
        'Trouvez un banc d’où la vue est dégagée.',
      ],
      value: 'En ville, un espace ne reste libre que si quelqu’un le défend.',
    },
    waterside: {
      openings: [
        'Longez l’eau sur quelques centaines de mètres.',
        'Trouvez un point d’où l’on voit les deux rives.',
      ],
      value: 'L’eau a décidé où la ville pouvait croître, commercer et bâtir.',
    },
    workshop: {
      openings: [
        'Voyez quels ateliers sont ouverts aux visiteurs.',
        'Cherchez le travail en cours plutôt que les pièces finies.',
      ],
      value:
        'Là où l’on fabrique, on voit les méthodes autant que les résultats.',
    },
    station: {
      openings: [
        'Placez-vous à l’écart dans le hall et observez une vague d’arrivées.',
        'Sortez par l’avant, puis par l’arrière.',
      ],
      value: 'Une gare concentre les liens d’une ville avec le reste du monde.',
    },
  },
  tips: {
    student: [
      'Demandez le tarif étudiant partout où l’entrée est payante.',
      'Notez un détail qui pourrait ouvrir une dissertation.',
      'Déjeunez là où mangent les étudiants et échangez vos impressions.',
      'Notez ce que coûte la journée, et ce qui était gratuit.',
      'Guettez l’annonce d’une conférence gratuite.',
      'Cherchez quel cours traite ici de ce sujet.',
      'Tirez de vos notes un exposé de cinq minutes.',
    ],
    researcher: [
      'Relevez chaque source de façon à pouvoir la citer.',
      'Cherchez où sont conservées les archives ; l’accès peut exiger une réservation.',
      'Demandez qui étudie la question ici, et comment prendre contact.',
      'Notez quelles données confirmeraient votre observation.',
      'Vérifiez si un séminaire est ouvert aux auditeurs.',
      'Posez les critères d’une étude comparative.',
      'Rédigez un message en vue d’une collaboration.',
    ],
    creator: [
      'Recueillez trois couleurs et une texture dans votre carnet de croquis.',
      'Copiez à la main un détail ancien pour en comprendre la facture.',
      'Demandez où les créateurs d’ici ont leurs ateliers.',
      'Notez un assemblage ou une finition à essayer.',
      'Enregistrez une minute d’ambiance sonore.',
      'Guettez les appels à projets et les résidences.',
      'Ébauchez une œuvre qui ne pouvait naître qu’ici.',
    ],
    lifelong: [
      'Prenez votre temps et demandez s’il existe une visite guidée.',
      'Rapprochez ce que vous voyez des événements mondiaux de l’époque.',
      'Demandez à un connaisseur ce qui échappe aux visiteurs.',
      'Faites le lien avec votre propre vie professionnelle.',
      'Faites-vous conseiller un livre par un habitant.',
      'Prenez un chemin de traverse, pour le plaisir.',
      'Choisissez votre prochaine lecture pour le retour.',
    ],
  },
};
