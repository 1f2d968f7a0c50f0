export { CareProviderNumberSheet as default } from '@/features/labor/call/care-provider-number-sheet';
