import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import type { Topic } from '@/core/conditions/feed';
import { WEBCAM_DOWNLOAD_SIZE_BYTES } from '@/core/conditions/webcam-images';
import { useNetworkType } from '@/hooks/use-network-type';
import { useRefreshState } from '@/hooks/use-refresh-state';
import { useServices } from '@/hooks/use-services';
import { useFormatter, useStrings } from '@/hooks/use-strings';

interface RefreshButtonProps {
  topic: Topic;
  label: string;
  variant: 'filled' | 'outlined' | 'icon';
}

/** Refreshes a tab's feeds. On mobile data, downloading the webcam images needs a confirmation. */
export function RefreshButton({ topic, label, variant }: RefreshButtonProps): ReactElement {
  const { conditions } = useServices();
  const { webcams } = useStrings().conditions;
  const { formatBytes } = useFormatter();
  const { isRefreshing, isDisabled } = useRefreshState(topic);
  const needsConfirmation = useNetworkType() === 'cellular' && topic === 'webcams';
  const [isConfirming, setIsConfirming] = useState(false);

  function startRefresh(): void {
    setIsConfirming(false);
    void conditions.refresh(topic);
  }

  const handlePress = needsConfirmation ? () => setIsConfirming(true) : startRefresh;
  return (
    <>
      {variant === 'icon' ? (
        <IconButton
          icon="refresh"
          color="tint"
          label={label}
          isDisabled={isDisabled || isRefreshing}
          onPress={handlePress}
        />
      ) : (
        <Button
          label={label}
          icon={variant === 'filled' ? 'download' : 'refresh'}
          variant={variant}
          isBusy={isRefreshing}
          isDisabled={isDisabled}
          onPress={handlePress}
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          title={webcams.mobileDataTitle}
          message={webcams.mobileDataMessage(formatBytes(WEBCAM_DOWNLOAD_SIZE_BYTES))}
          confirmLabel={webcams.mobileDataConfirm}
          onConfirm={startRefresh}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
