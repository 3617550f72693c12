import { useCaptureState } from '@/features/capture/captureStore';
import { RecognizedResult } from '@/features/capture/result/RecognizedResult';
import { UnreadableResult } from '@/features/capture/result/UnreadableResult';
import { useEndSessionOnUnmount } from '@/features/capture/result/useEndSessionOnUnmount';
import { useBookPicker } from '@/features/library/useBookPicker';
import type { StackScreenProps } from '@/navigation/types';

export function OcrResultScreen({ navigation, route }: StackScreenProps<'OcrResult'>) {
  const { returnBookId } = route.params;
  const captures = useCaptureState((state) => state.captures);
  const openBookPicker = useBookPicker();
  useEndSessionOnUnmount();

  function handleRetake() {
    if (captures.length > 1) navigation.navigate('PageCamera', { mode: 'replaceLast' });
    else navigation.goBack();
  }

  function handleDone() {
    if (returnBookId) navigation.popTo('BookDetail', { bookId: returnBookId });
    else navigation.goBack();
  }

  const [firstCapture] = captures;
  if (!firstCapture) return null;
  if (!firstCapture.analysis?.text) {
    return <UnreadableResult capture={firstCapture} onRetake={handleRetake} />;
  }
  return (
    <RecognizedResult
      openBookPicker={openBookPicker}
      onRetake={handleRetake}
      onDone={handleDone}
      onAddPage={() => navigation.navigate('PageCamera', { mode: 'append' })}
      onOpenPhoto={(captureId) => navigation.navigate('Photo', { captureId })}
      onEditHighlight={(highlightId) => navigation.navigate('HighlightEdit', { highlightId })}
    />
  );
}
