export { NewMeetingForm as default } from '@/components/meetings/MeetingForms';
