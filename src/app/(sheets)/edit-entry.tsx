export { EditEntrySheet as default } from '@/features/entry-editor/edit-entry-sheet';
