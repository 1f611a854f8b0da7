export { PhoneRequiredScreen as default } from '@/components/auth/phone-required-screen';
