export { NotFoundRedirect as default } from '@/features/notifications/not-found-redirect';
