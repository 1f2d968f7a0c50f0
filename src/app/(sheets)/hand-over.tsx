export { HandOverSheet as default } from '@/features/hand-over/hand-over-sheet';
