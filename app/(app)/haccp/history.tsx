export { HistoryScreen as default } from '@/components/haccp/HistoryScreen';
