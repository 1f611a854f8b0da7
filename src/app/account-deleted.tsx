export { AccountDeletedScreen as default } from '@/components/settings/account-deleted-screen';
