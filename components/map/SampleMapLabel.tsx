import type { ReactElement } from 'react';
import { SampleLabel } from '@/components/packages/SampleLabel';
import { useInstalledPackage } from '@/hooks/use-installed-package';

/** Renders only while the installed Base map is a sample. */
export function SampleMapLabel(): ReactElement | null {
  return useInstalledPackage('base')?.entry.isSample ? <SampleLabel /> : null;
}
