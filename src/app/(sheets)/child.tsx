export { ChildSheet as default } from '@/features/children/child-sheet';
