import { loanRoute } from '@/features/navigation/loanRoute';
import { FillScreen } from '@/features/reviews/FillScreen';

export default loanRoute(FillScreen);
