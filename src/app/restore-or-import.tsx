export { RestoreOrImportScreen as default } from '@/features/backup/restore-or-import-screen';
