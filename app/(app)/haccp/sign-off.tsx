export { SignOffScreen as default } from '@/components/haccp/SignOffScreen';
