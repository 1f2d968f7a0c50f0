export { TimerScreen as default } from '@/features/labor/timer/timer-screen';
