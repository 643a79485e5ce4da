import { ScheduleScreen } from '@/features/schedule/ScheduleScreen';
import { loanRoute } from '@/features/navigation/loanRoute';

export default loanRoute(ScheduleScreen);
