import { useEffect } from 'react';
import { useServices } from './use-services';

/** Refreshes stale road and weather data while the caller is mounted and the app is in the foreground. */
export function useConditionsAutoRefresh(): void {
  const { conditions } = useServices();
  useEffect(() => conditions.startAutoRefresh(), [conditions]);
}
