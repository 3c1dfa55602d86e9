export { InvitationForm as default } from '@/components/users/UserForms';
