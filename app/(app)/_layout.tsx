export { AppNavigator as default } from '@/components/shell/navigators';
