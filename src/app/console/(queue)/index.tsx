export { NoSelection as default } from '@/components/console/no-selection';
