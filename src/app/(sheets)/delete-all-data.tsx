export { DeleteAllDataSheet as default } from '@/features/settings/delete-all-data-sheet';
