import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import type { Route } from '@/core/routing/route';
import { useRouteWeatherWarnings } from '@/hooks/use-route-weather-warnings';
import { useLanguage } from '@/hooks/use-settings';
import { useStrings } from '@/hooks/use-strings';

export const WARNING_TONES = { red: 'danger', orange: 'danger', yellow: 'warning' } as const;

/** The most severe weather warning on a route, in brief. `RouteWeather` lists them all in full. */
export function RouteWeatherNotice({ route }: { route: Route }): ReactElement | null {
  const { levels } = useStrings().conditions.warnings;
  const language = useLanguage();
  const [warning] = useRouteWeatherWarnings(route);
  if (!warning) return null;
  return (
    <Notice
      tone={WARNING_TONES[warning.level]}
      icon="weather-windy"
      title={[levels[warning.level], warning.area[language]].filter(Boolean).join(': ')}
      message={warning.headline[language]}
    />
  );
}
