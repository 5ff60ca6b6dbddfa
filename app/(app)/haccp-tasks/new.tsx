export { NewTaskScreen as default } from '@/components/haccp/TaskEditor';
