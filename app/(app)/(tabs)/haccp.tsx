export { HaccpScreen as default } from '@/components/haccp/HaccpScreen';
