import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';

import { useCaptureState } from '../captureStore';

interface PhotoPagerProps {
  captureId: string;
  onChange(captureId: string): void;
}

/** Cycles through the photos of a quote that runs over a page break. */
export function PhotoPager({ captureId, onChange }: PhotoPagerProps) {
  const { t } = useTranslation();
  const captures = useCaptureState((state) => state.captures);
  const index = captures.findIndex(({ id }) => id === captureId);
  if (captures.length < 2) return null;

  function moveBy(offset: number) {
    const capture = captures.at((index + offset) % captures.length);
    if (capture) onChange(capture.id);
  }

  return (
    <>
      <IconButton icon={ChevronLeft} label={t('photo.previous')} onPress={() => moveBy(-1)} />
      <AppText preset="button">{`${index + 1}/${captures.length}`}</AppText>
      <IconButton icon={ChevronRight} label={t('photo.next')} onPress={() => moveBy(1)} />
    </>
  );
}
