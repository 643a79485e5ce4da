import { OutlookScreen } from '@/features/outlook/OutlookScreen';
import { loanRoute } from '@/features/navigation/loanRoute';

export default loanRoute(OutlookScreen);
