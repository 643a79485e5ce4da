import { loanRoute } from '@/features/navigation/loanRoute';
import { OutlookScreen } from '@/features/outlook/OutlookScreen';

export default loanRoute(OutlookScreen);
