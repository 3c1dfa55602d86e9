export { LinkForm as default } from '@/components/payments/LinkForm';
