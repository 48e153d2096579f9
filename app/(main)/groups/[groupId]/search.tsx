import { groupRoute } from '@/components/common/groupRoute';
import { SearchScreen } from '@/components/expenses/search/SearchScreen';

export default groupRoute(SearchScreen);
