import { get, set } from 'idb-keyval';
import { useEffect, useState } from 'react';

import { type DeviceState, setDeviceState, subscribeToDeviceState } from '../deviceState';
import { samplePages } from './samplePages';
import { drawBlankWall, typesetPage } from './typesetPage';

const PAGE_FILE_KEY = 'pageFile';

/** Puts an image from disk in front of the camera. It stays there across reloads. */
export async function setPageFile(file: File): Promise<void> {
  await set(PAGE_FILE_KEY, file);
  setDeviceState({ page: 'file' });
}

export async function loadPageImage(page: DeviceState['page']): Promise<Blob> {
  if (page === 'blank-wall') return drawBlankWall();
  if (page === 'file') return (await get<Blob>(PAGE_FILE_KEY)) ?? drawBlankWall();
  return typesetPage(samplePages[page]);
}

export function usePageImageUrl(page: DeviceState['page']): string | undefined {
  const [imageUrl, setImageUrl] = useState<string>();

  useEffect(() => {
    let isCurrent = true;
    async function updateImageUrl() {
      const image = await loadPageImage(page);
      if (isCurrent) setImageUrl(URL.createObjectURL(image));
    }
    void updateImageUrl();
    // Choosing a second file changes the image but not `page`.
    const unsubscribe = page === 'file' ? subscribeToDeviceState(updateImageUrl) : undefined;
    return () => {
      isCurrent = false;
      unsubscribe?.();
    };
  }, [page]);

  useEffect(() => {
    if (imageUrl) return () => URL.revokeObjectURL(imageUrl);
  }, [imageUrl]);

  return imageUrl;
}
