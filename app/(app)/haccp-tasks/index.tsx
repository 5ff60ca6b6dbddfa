export { TasksScreen as default } from '@/components/haccp/TasksScreen';
