export { HospitalScreen as default } from '@/features/labor/hospital-screen';
