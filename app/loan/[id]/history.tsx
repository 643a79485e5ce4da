import { HistoryScreen } from '@/features/history/HistoryScreen';
import { loanRoute } from '@/features/navigation/loanRoute';

export default loanRoute(HistoryScreen);
