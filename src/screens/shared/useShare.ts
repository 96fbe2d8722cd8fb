import { copyText, shareText } from '../../api/share';
import { useToast } from '../../components/overlays/Toast';

function useHandover(handOver: typeof shareText) {
  const toast = useToast();
  return async (text: string, whenCopied = 'Copied. Paste it into a message.') => {
    const outcome = await handOver(text);
    if (outcome === 'copied') toast(whenCopied);
    if (outcome === 'failed') toast('This device would not let Sumbeam copy that.', 'error');
  };
}

export const useShare = () => useHandover(shareText);
export const useCopy = () => useHandover(copyText);
