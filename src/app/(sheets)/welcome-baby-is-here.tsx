export { BabyIsHereSheet as default } from '@/features/birth/baby-is-here-sheet';
