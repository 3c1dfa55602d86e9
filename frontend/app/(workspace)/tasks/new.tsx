export { NewTaskForm as default } from '@/components/tasks/TaskForms';
