export { redirectSystemPath } from '@/features/notifications/redirect-system-path';
