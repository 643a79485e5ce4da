export { MissingScreen as default } from '@/features/navigation/problemScreens';
