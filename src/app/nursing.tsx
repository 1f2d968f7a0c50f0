export { NursingScreen as default } from '@/features/newborn/nursing/nursing-screen';
