import { Screen } from '@/components/ui/Screen';
import { ExamplePreview } from './ExamplePreview';
import { ProAnalytics } from './ProAnalytics';
import { useIsPro } from './useIsPro';

export function AnalyticsScreen() {
  const isPro = useIsPro();
  return <Screen>{isPro ? <ProAnalytics /> : <ExamplePreview />}</Screen>;
}
