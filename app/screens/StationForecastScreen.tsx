import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

// SKELETON
export function StationForecastScreen(): ReactElement {
  return <Screen title="StationForecast" />;
}
