import { loanRoute } from '@/features/navigation/loanRoute';
import { SimulateScreen } from '@/features/prepay/SimulateScreen';

export default loanRoute(SimulateScreen);
