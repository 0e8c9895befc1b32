import { useServices } from './use-services';
import { useStrings } from './use-strings';
import { useToast } from './use-toast';

/** Returns a function that copies text to the clipboard and reports the result in a toast. */
export function useCopyText(): (text: string) => void {
  const { device } = useServices();
  const { common } = useStrings();
  const showToast = useToast();
  return (text) => {
    device.copyText(text).then(
      () => showToast(common.copied),
      () => showToast(common.actionFailed),
    );
  };
}
