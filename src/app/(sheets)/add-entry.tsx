export { AddEntrySheet as default } from '@/features/entry-editor/add-entry-sheet';
