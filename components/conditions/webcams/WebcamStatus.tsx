import type { ReactElement } from 'react';
import { RefreshButton } from '@/components/conditions/RefreshButton';
import { SourceLine } from '@/components/conditions/SourceLine';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ThemedText } from '@/components/ui/ThemedText';
import { WEBCAM_DOWNLOAD_SIZE_BYTES } from '@/core/conditions/webcam-images';
import { useFeedState } from '@/hooks/use-conditions';
import { useFormatter, useStrings } from '@/hooks/use-strings';

/** The images' time, then the progress of their download or the offer to start the first one. */
export function WebcamStatus(): ReactElement {
  const strings = useStrings().conditions.webcams;
  const { formatBytes } = useFormatter();
  const { snapshot, progress } = useFeedState('webcamImages', (state) => state);
  return (
    <>
      <SourceLine provider="roads" name={snapshot ? 'webcamImages' : 'webcams'} />
      {progress && (
        <Card>
          <ThemedText variant="detail">
            {strings.progress(progress.doneCount, progress.totalCount)}
          </ThemedText>
          <ProgressBar label={strings.downloading} fraction={progress.doneCount / progress.totalCount} />
        </Card>
      )}
      {!progress && !snapshot && (
        <Card>
          <ThemedText variant="detail">
            {strings.downloadHint(formatBytes(WEBCAM_DOWNLOAD_SIZE_BYTES))}
          </ThemedText>
          <RefreshButton topic="webcams" label={strings.download} variant="filled" />
        </Card>
      )}
    </>
  );
}
