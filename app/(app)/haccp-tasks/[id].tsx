export { EditTaskScreen as default } from '@/components/haccp/TaskEditor';
