export { NewProjectForm as default } from '@/components/projects/ProjectForms';
