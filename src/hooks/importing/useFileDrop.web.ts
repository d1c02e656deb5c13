import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import type { PickedFile } from '../../domain/importing/files/pickedFile';
import { readBrowserFiles } from '../../services/files/pickFiles.web';

/** Accepts files dropped anywhere on the page. Returns true while files are dragged over it. */
export function useFileDrop(onDrop: (files: Promise<PickedFile[]>) => void): boolean {
  const isFocused = useIsFocused();
  const [isDragging, setIsDragging] = useState(false);

  const handleDragEvent = useEffectEvent((event: DragEvent) => {
    // Dragged text keeps the default behaviour, so that it can be dropped into a field.
    if (!event.dataTransfer?.types.includes('Files')) return;
    event.preventDefault();
    setIsDragging(event.type === 'dragover');
    if (event.type === 'drop') onDrop(readBrowserFiles(Array.from(event.dataTransfer.files)));
  });

  useEffect(() => {
    if (!isFocused) return;
    const controller = new AbortController();
    for (const type of ['dragover', 'dragleave', 'drop'] as const)
      window.addEventListener(type, handleDragEvent, { signal: controller.signal });
    return () => controller.abort();
  }, [isFocused]);

  return isDragging;
}
