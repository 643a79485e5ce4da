import { ReviewsScreen } from '@/features/reviews/ReviewsScreen';
import { loanRoute } from '@/features/navigation/loanRoute';

export default loanRoute(ReviewsScreen);
