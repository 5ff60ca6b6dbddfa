export { MemberScreen as default } from '@/components/staff/MemberScreen';
