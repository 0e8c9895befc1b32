import type { PropsWithChildren, ReactElement } from 'react';
import type { Preview } from '@/dev/browser/preview';

export interface PanelProps {
  preview: Preview;
}

export function PanelSection({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <details open>
      <summary>{title}</summary>
      {children}
    </details>
  );
}

interface SelectProps<Value extends string> {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange(value: Value): void;
}

export function Select<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value>): ReactElement {
  return (
    <label>
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
