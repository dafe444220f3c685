import type { recovery as english } from '../en/recovery';

export const recovery: typeof english = {
  header: 'Erreur',
  title: 'Un problème est survenu',
  message:
    'Cet écran n’a pas pu s’afficher. Tout ce que vous avez enregistré est toujours sur ce téléphone. Si cela se reproduit, fermez puis rouvrez Shorecall.',
};
