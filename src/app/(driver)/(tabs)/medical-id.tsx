export { MedicalIdScreen as default } from '@/components/medical-id/medical-id-screen';
