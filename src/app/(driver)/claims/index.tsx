export { ClaimsScreen as default } from '@/components/claims/claims-screen';
