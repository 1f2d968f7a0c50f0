import { router } from 'expo-router';

import type { Entry, EntryType } from '@/domain/entry';

export function openNursingScreen(childId: string): void {
  router.push({ pathname: '/nursing', params: { childId } });
}

export function openNewEntrySheet(type: EntryType, childId: string): void {
  router.push({ pathname: '/new-entry', params: { type, childId } });
}

export function openEditEntrySheet({ id }: Entry): void {
  router.push({ pathname: '/edit-entry', params: { id } });
}
