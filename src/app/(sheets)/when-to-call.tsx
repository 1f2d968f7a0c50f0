export { WhenToCallSheet as default } from '@/features/labor/call/when-to-call-sheet';
