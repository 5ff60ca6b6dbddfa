export { CheckScreen as default } from '@/components/haccp/CheckScreen';
