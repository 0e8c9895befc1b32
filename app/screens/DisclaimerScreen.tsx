import type { ReactElement } from 'react';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useStrings } from '@/hooks/use-strings';

const ADVICE_TOPICS = [
  { name: 'roads', icon: 'road-variant', color: 'brown' },
  { name: 'weather', icon: 'weather-windy', color: 'indigo' },
  { name: 'emergency', icon: 'account-voice', color: 'green' },
  { name: 'fords', icon: 'waves', color: 'blue' },
  { name: 'map', icon: 'eye', color: 'teal' },
] as const;

export function DisclaimerScreen(): ReactElement {
  const { disclaimer } = useStrings().settings;
  return (
    <Screen title={disclaimer.title}>
      <Notice tone="warning" title={disclaimer.headline} message={disclaimer.summary} />
      <ListSection title={disclaimer.adviceTitle}>
        {ADVICE_TOPICS.map(({ name, icon, color }) => (
          <ListRow
            key={name}
            title={disclaimer.advice[name].title}
            subtitle={disclaimer.advice[name].text}
            leading={<IconTile icon={icon} color={color} />}
          />
        ))}
      </ListSection>
    </Screen>
  );
}
