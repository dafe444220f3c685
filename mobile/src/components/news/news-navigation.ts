import { router } from 'expo-router';

export function openNewSourceForm(): void {
  router.push('/feed-source/new');
}

export function openSourceForm(id: string): void {
  router.push({ pathname: '/feed-source/[id]', params: { id } });
}
