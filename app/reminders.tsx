export { UpcomingScreen as default } from '@/features/reminders/UpcomingScreen';
