export { QueueLayout as default } from '@/components/console/queue-layout';
