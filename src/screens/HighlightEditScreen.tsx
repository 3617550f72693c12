import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { useDiscardPrompt } from '@/components/sheet/useDiscardPrompt';
import { TopBar } from '@/components/TopBar';
import { useHighlightQuery } from '@/data/queries/highlights';
import type { Highlight } from '@/data/schemas';
import { PhotoThumbnail } from '@/features/capture/photo/PhotoThumbnail';
import { useCaptureImageUri } from '@/features/capture/photo/useCaptureImageUri';
import { HighlightEditor } from '@/features/highlights/HighlightEditor';
import { useHighlightForm } from '@/features/highlights/useHighlightForm';
import { useBookPicker } from '@/features/library/useBookPicker';
import type { StackScreenProps } from '@/navigation/types';

type Props = StackScreenProps<'HighlightEdit'>;

function GuardedEditor({
  highlight,
  navigation,
}: { highlight: Highlight } & Pick<Props, 'navigation'>) {
  const { captureId } = highlight;
  const form = useHighlightForm(highlight);
  const imageUri = useCaptureImageUri(captureId);
  const openBookPicker = useBookPicker();
  const confirmDiscard = useDiscardPrompt();
  const isSaved = useRef(false);

  usePreventRemove(form.isDirty, ({ data }) => {
    const leaveScreen = () => navigation.dispatch(data.action);
    if (isSaved.current) leaveScreen();
    else confirmDiscard(leaveScreen);
  });

  function handleSaved() {
    isSaved.current = true;
    // The user may have left during the write.
    if (navigation.isFocused()) navigation.goBack();
  }

  const photoLink = captureId && imageUri && (
    <PhotoThumbnail
      imageUri={imageUri}
      hasCaption
      onPress={() => navigation.navigate('Photo', { captureId })}
    />
  );

  return (
    <HighlightEditor
      highlight={highlight}
      form={form}
      photoLink={photoLink}
      openBookPicker={openBookPicker}
      onBack={navigation.goBack}
      onSaved={handleSaved}
    />
  );
}

export function HighlightEditScreen({ navigation, route }: Props) {
  const query = useHighlightQuery(route.params.highlightId);
  const highlight = query.data;

  useEffect(() => {
    const isDeleted = highlight === null;
    if (isDeleted) navigation.goBack();
  }, [highlight, navigation]);

  if (highlight) return <GuardedEditor highlight={highlight} navigation={navigation} />;
  return (
    <Screen>
      <TopBar onBack={navigation.goBack} />
      <QueryFallback query={query} />
    </Screen>
  );
}
