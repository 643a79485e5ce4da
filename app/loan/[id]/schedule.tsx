import { loanRoute } from '@/features/navigation/loanRoute';
import { ScheduleScreen } from '@/features/schedule/ScheduleScreen';

export default loanRoute(ScheduleScreen);
