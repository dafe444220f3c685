import type { data as english } from '../en/data';

export const data: typeof english = {
  link: 'Exporter ou tout supprimer',
  title: 'Vos données',
  logFull:
    'Votre journal est plein. Exportez vos données pour les garder, puis supprimez d’anciennes sessions.',
  export: {
    title: 'Exporter',
    text: 'Vos spots, activités, équipements, sessions, traces, checklists, commerces, sources d’actualités et réglages ne sont que sur ce téléphone. Enregistrez-les dans un fichier, à conserver ou pour changer de téléphone.',
    action: 'Exporter mes données',
    anyway: 'Exporter quand même',
    incomplete:
      'Le fichier sera incomplet. Des données n’ont pas pu être ouvertes : {{collections}}. Redémarrez ou mettez à jour Shorecall, puis recommencez.',
    tooLarge:
      'Le fichier dépassera {{megabytes}} Mo, trop pour être importé. Gardez-le comme archive, puis supprimez d’anciennes sessions et recommencez.',
    failed: 'L’export n’a pas pu être créé. Libérez de l’espace sur votre téléphone et réessayez.',
  },
  import: {
    title: 'Importer',
    text: 'Restaurez un export Shorecall. Vous verrez son contenu avant tout changement.',
    action: 'Importer un fichier',
    exportedAt: 'Exporté le {{date}}',
    onPhone: 'Sur ce téléphone',
    inFile: 'Dans le fichier',
    row: '{{name}} : {{storedCount}} sur ce téléphone, {{fileCount}} dans le fichier',
    collections: {
      spots: 'Spots',
      activities: 'Activités',
      gear: 'Matériel',
      sessions: 'Sessions',
      checklists: 'Checklists',
      businesses: 'Commerces',
      feedSources: 'Sources d’actualités',
    },
    warning:
      'Le fichier remplace tout sur ce téléphone, réglages compris. Pour garder vos données actuelles, exportez-les d’abord.',
    confirm: 'Remplacer mes données',
    mode: 'Mode d’import',
    modes: { add: 'Ajouter', replace: 'Remplacer' },
    toAdd: 'À ajouter',
    addRow: '{{name}} : {{storedCount}} sur ce téléphone, {{fileCount}} à ajouter',
    addNote:
      'Ce que vous avez enregistré ici reste tel quel. Les activités jamais modifiées prennent les limites du fichier si elles sont plus strictes. Un nouveau téléphone reprend ses activités et ses réglages.',
    confirmAdd: 'Ajouter à mes données',
    mergeProblems: {
      unreadable:
        'La partie « {{collection}} » de vos données n’a pas pu être ouverte, et l’ajout l’effacerait. Redémarrez ou mettez à jour Shorecall, puis réessayez.',
      overfull:
        'Avec ce fichier, vos {{collection}} dépasseraient ce que Shorecall peut garder. Supprimez-en d’abord, ou choisissez Remplacer.',
    },
    done: 'Vos données ont été importées.',
    problems: {
      empty: 'Ce fichier est vide. Rien n’a été modifié.',
      utf16:
        'Cet export a été réenregistré en UTF-16. Choisissez le fichier d’origine, ou enregistrez-le en UTF-8.',
      unknownFormat:
        'Ce fichier n’est pas un export Shorecall. Choisissez le fichier .json tel que Shorecall l’a créé.',
      corrupt:
        'Cet export est endommagé ou tronqué. Rien n’a été modifié. Essayez une autre copie.',
      invalidCollection:
        'Cet export est endommagé : la partie « {{collection}} » est absente ou illisible. Rien n’a été modifié.',
      invalidRecord:
        'Cet export est endommagé : l’entrée {{recordNumber}} de ses {{collection}} n’est pas valide. Rien n’a été modifié.',
      duplicateId:
        'Cet export est endommagé : une même entrée figure deux fois dans ses {{collection}}. Rien n’a été modifié.',
      newerVersion:
        'Cet export vient d’une version plus récente de Shorecall. Mettez l’app à jour, puis importez-le.',
      tooLarge: 'Ce fichier dépasse {{megabytes}} Mo, le maximum que Shorecall peut importer.',
      readFailed:
        'Ce fichier n’a pas pu être ouvert. Téléchargez-le sur votre téléphone et réessayez.',
      writeFailed:
        'L’import n’a pas pu être enregistré, donc rien n’a été modifié. Libérez de l’espace sur votre téléphone et réessayez.',
      rollbackFailed:
        'L’import n’a pas pu être enregistré. Vos données précédentes sont conservées : libérez de l’espace, puis redémarrez Shorecall.',
    },
  },
  delete: {
    title: 'Supprimer',
    text: 'Effacez tout ce que Shorecall garde sur ce téléphone et repartez de zéro.',
    action: 'Tout supprimer',
    confirmTitle: 'Supprimer toutes les données ?',
    confirmMessage:
      'Vos spots, activités, équipements, sessions, checklists, commerces, sources d’actualités, réglages et clé d’IA seront effacés pour de bon. Pour garder vos données, exportez-les d’abord.',
    confirm: 'Supprimer définitivement',
    failed: 'Une partie de vos données n’a pas pu être supprimée. Réessayez.',
  },
  errorLog: {
    title: 'Rapport d’erreurs',
    text: 'Les erreurs récentes sont notées sur ce téléphone et ne le quittent que si vous les partagez. Elles peuvent citer vos spots et vos sources d’actualités, jamais votre clé d’IA.',
    action: 'Partager le rapport',
    empty: 'Aucune erreur n’a été notée.',
    failed: 'Le rapport d’erreurs n’a pas pu être partagé. Réessayez.',
  },
  privacy: {
    title: 'Ce qui quitte ce téléphone',
    disclosures: {
      weather: {
        title: 'Prévisions et balises',
        text: 'Les coordonnées de vos spots, arrondies à environ {{weatherPrecision}}, vont aux services météo. La date et l’heure d’une session aussi, quand ses conditions sont téléchargées. Avec les alertes, les prévisions de vos favoris sont aussi téléchargées en arrière-plan.',
      },
      readReports: {
        title: 'Lecture des relevés',
        text: 'Les coordonnées de vos spots, arrondies à environ {{reportPrecision}}, vont au serveur de Shorecall. Pas leurs noms.',
      },
      postReports: {
        title: 'Vos relevés',
        text: 'Les autres voient le relevé et la position de son spot, sans nom. Un identifiant aléatoire l’accompagne pour limiter les abus, et n’est jamais affiché. Le serveur supprime le relevé après 3 heures, mais son journal ou ses sauvegardes peuvent en garder une copie plus longtemps.',
      },
      flagReports: {
        title: 'Vos signalements',
        text: 'Le serveur de Shorecall apprend quel relevé vous signalez. Il utilise votre adresse réseau pour ne compter chaque signalement qu’une fois et limiter les abus. Les autres ne voient pas qui a signalé.',
      },
      feeds: {
        title: 'Actualités',
        text: 'Quand vous ouvrez les actualités ou ajoutez une source, chacun de vos sites reçoit une demande pour son flux, comme lors d’une visite. Rien sur vos spots ne l’accompagne.',
      },
      assistant: {
        title: 'Assistant',
        text: 'Seulement quand vous touchez «\u00A0Résumer ma journée\u00A0», le fournisseur d’IA choisi reçoit votre clé, votre langue et le plan du résumé\u00A0: le nombre de parties, et celles qui portent sur un favori. Il ne reçoit ni noms, ni coordonnées, ni prévisions, ni verdicts, ni notes, ni sessions. La synthèse vocale du téléphone lit le résumé, et peut envoyer son texte à une voix en ligne.',
      },
      sharing: {
        title: 'Partage et agenda',
        text: 'Une session ne sort que par la feuille de partage, vers l’app de votre choix : le nom et la position exacte du spot, l’activité, les heures et les conditions. L’événement d’agenda cite aussi le matériel à prendre.',
      },
      maps: { title: 'Cartes', text: 'Google reçoit la zone de chaque carte que vous affichez.' },
    },
    footer:
      'Ni compte ni mesure d’audience. Vos traces, notes, évaluations et checklists ne sont jamais envoyées, et votre présence sur un spot est vérifiée sur ce téléphone.',
  },
};
