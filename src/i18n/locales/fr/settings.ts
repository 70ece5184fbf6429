export const settings = {
  sections: {
    learning: 'Apprentissage',
    data: 'Vos données',
    privacy: 'Confidentialité',
  },
  size: {
    kb: '{{size, number}} Ko',
    mb: '{{size, number}} Mo',
    gb: '{{size, number}} Go',
  },
  storage: {
    title: 'Espace utilisé',
    photos: 'Photos {{size}}',
    rest: 'Itinéraires et notes {{size}}',
  },
  keepOpen: 'Laissez Temavia ouvert jusqu’à la fin.',
  backup: {
    action: 'Sauvegarder dans un fichier',
    running: 'Sauvegarde…',
    empty: 'Il n’y a encore rien à sauvegarder.',
    failed: 'Sauvegarde impossible',
    oversized:
      'Votre bibliothèque est trop volumineuse pour une sauvegarde. Exportez et supprimez quelques voyages, puis réessayez.',
    limits:
      'Une sauvegarde contient jusqu’à {{total}}, dont au plus {{rows}} de texte et {{entry}} par photo.',
  },
  restore: {
    action: 'Restaurer depuis un fichier',
    running: 'Restauration…',
    done: 'Sauvegarde restaurée',
    changed: 'Ajouts et mises à jour :',
    count: {
      journeys_one: '{{count, number}} voyage',
      journeys_many: '{{count, number}} voyages',
      journeys_other: '{{count, number}} voyages',
      notes_one: '{{count, number}} note ou réflexion',
      notes_many: '{{count, number}} notes et réflexions',
      notes_other: '{{count, number}} notes et réflexions',
      translations_one: '{{count, number}} traduction',
      translations_many: '{{count, number}} traductions',
      translations_other: '{{count, number}} traductions',
      photos_one: '{{count, number}} photo',
      photos_many: '{{count, number}} photos',
      photos_other: '{{count, number}} photos',
    },
    nothingNew: {
      title: 'Rien à restaurer',
      message:
        'Ce téléphone contient déjà tout ce qui figure dans cette sauvegarde, ou une version plus récente.',
    },
    failed: 'Restauration impossible',
    untouched: 'Votre bibliothèque n’a pas été modifiée.',
    problem: {
      foreign:
        'Ce fichier n’est pas une sauvegarde Temavia. Cherchez un fichier zip dont le nom commence par Temavia.',
      truncated:
        'Il manque la fin de ce fichier. Téléchargez-le ou copiez-le à nouveau.',
      damaged: 'Cette sauvegarde est endommagée. Essayez une autre copie.',
      newer:
        'Cette sauvegarde provient d’une version plus récente de Temavia. Mettez l’app à jour, puis réessayez.',
      unsafePath:
        'Ce fichier contient un chemin extérieur à la sauvegarde : l’ouvrir ne serait pas sûr.',
      oversized: 'Ce fichier est trop volumineux.',
      repacked:
        'Ce fichier zip a un mot de passe, ou une compression que Temavia ne sait pas lire. Utilisez la sauvegarde d’origine.',
    },
  },
  erase: {
    action: 'Effacer toutes les données',
    first: {
      title: 'Effacer toutes les données ?',
      message:
        'Tous les voyages, notes, traductions, photos, rapports et réglages seront supprimés de ce téléphone. Pour en garder une copie, faites d’abord une sauvegarde.',
      confirm: 'Continuer',
    },
    second: {
      title: 'C’est irréversible',
      message:
        'Il n’y a ni compte ni copie dans le cloud. Seule une sauvegarde enregistrée ailleurs permettra de retrouver votre bibliothèque.',
      confirm: 'Tout effacer',
    },
    running: 'Effacement…',
    done: 'Toutes les données ont été effacées',
    failed: {
      title: 'L’effacement n’a pas abouti',
      message:
        'Il reste peut-être des données sur ce téléphone. Si vous fermez Temavia, l’effacement se terminera à la prochaine ouverture.',
    },
  },
  promises: {
    noAccounts:
      'Ni compte, ni suivi, ni publicité, et aucune donnée vendue ou partagée.',
    onDevice: 'Toutes vos données sont stockées sur ce téléphone.',
    onlyWhenAsked: 'L’IA n’agit qu’à votre demande.',
  },
  privacy: {
    title: 'Ce qu’envoie chaque action',
    intro:
      'Temavia n’envoie rien tant que vous ne lancez pas une action ou ne saisissez pas une ville. Voici la liste complète.',
    actionsHeading: 'Vos actions',
    partiesHeading: 'Les destinataires',
    sentTo: 'Envoyé à',
    actions: {
      city: {
        name: 'Saisir une ville',
        sends:
          'Le texte saisi et votre langue, pour suggérer des villes. Sans IA.',
      },
      route: {
        name: 'Créer ou reprendre un itinéraire',
        sends:
          'La ville, le sujet, les dates, le profil, la langue des réponses et les questions emportées. Une reprise y ajoute les jours déjà reçus.',
      },
      pin: {
        name: 'Ajouter votre propre étape',
        sends:
          'Le nom du lieu et l’étendue de la ville, pour placer son repère. Sans IA.',
      },
      translate: {
        name: 'Traduire',
        sends:
          'Le texte et ses deux langues. La voix est transcrite sur ce téléphone si possible. Sinon, l’enregistrement est envoyé, puis supprimé.',
      },
      photo: {
        name: 'Poser une question photo',
        sends:
          'La photo sans ses métadonnées, le texte lu, votre question, les échanges précédents et la langue des réponses. Dans un voyage, aussi la ville, le sujet et l’étape.',
      },
      report: {
        name: 'Créer un rapport',
        sends:
          'La ville, le sujet, la langue, les objectifs d’apprentissage, les étapes visitées et le texte des {{items}} derniers éléments du carnet. Aucune photo.',
      },
      map: {
        name: 'Ouvrir la carte',
        sends:
          'La zone affichée. Ouvrir une étape dans votre app de cartes lui transmet ce lieu. Temavia ne demande jamais votre position.',
      },
      share: {
        name: 'Exporter ou sauvegarder',
        sends:
          'Un fichier qui ne va que là où vous l’envoyez. Il n’a pas de mot de passe : gardez-le en lieu sûr.',
      },
    },
    parties: {
      server: {
        name: 'Notre serveur',
        role: 'Il répond à chaque demande sans en garder le contenu. Pour limiter les abus, il compte les demandes sous un code renouvelé chaque jour, tiré de votre adresse IP.',
      },
      ai: {
        name: 'Fournisseur d’IA',
        role: 'Il rédige itinéraires, traductions, réponses et rapports. Notre serveur lui transmet le contenu, mais pas votre adresse IP. La durée de conservation dépend de ses propres conditions.',
      },
      maps: {
        name: 'Google Maps',
        role: 'Il dessine la carte quand vous l’ouvrez. Google voit alors votre adresse IP et des informations sur votre appareil, selon ses propres règles de confidentialité.',
      },
      textReader: {
        name: 'Google ML Kit',
        role: 'Il lit le texte de vos photos sur ce téléphone et n’envoie ni texte ni photo. Seule exception : il peut envoyer de lui-même des statistiques d’usage à Google. Sur Android, nous retirons le composant qui les envoie. Sur iOS, elles ne peuvent pas être désactivées.',
      },
    },
  },
  about: {
    title: 'À propos de Temavia',
    version: 'Version {{version}}',
    caution:
      'Itinéraires, traductions, réponses et rapports sont rédigés par une IA, qui peut se tromper. Vérifiez les horaires et les conditions d’accès avant de partir.',
    places: 'Données de lieux',
    font: 'Police',
    credits: {
      geoNames: 'Villes et lieux, filtrés et reformatés\nCC BY 4.0',
      openStreetMap:
        '© les contributeurs d’OpenStreetMap\nOpen Database License',
      pretendard: '© Kil Hyung-jin\nSIL Open Font License 1.1',
    },
  },
  understood: 'OK',
};
