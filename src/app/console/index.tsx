export { IncidentQueue as default } from '@/components/console/incident-queue';
