import { useLayoutEffect, useRef, useState, type CSSProperties, type ReactNode } from 'react';
import {
  getChangedParts,
  findEditedBlockSelector,
  PREVIEW_SHELL,
} from '../../domain/documents/html/previewHtml';
import type { Props } from './PreviewFrame.types';

/** Replaces each child of `body` whose entry in `changes` is not null. */
function replaceParts(body: HTMLElement, changes: readonly (string | null)[]): void {
  while (body.children.length > changes.length) body.lastElementChild?.remove();
  changes.forEach((markup, index) => {
    const container =
      body.children[index] ?? body.appendChild(body.ownerDocument.createElement('div'));
    if (markup !== null) container.innerHTML = markup;
  });
}

function getFrameStyle(scale: number): CSSProperties {
  const size = `${100 / scale}%`;
  return {
    position: 'absolute',
    width: size,
    height: size,
    border: 0,
    transform: `scale(${scale})`,
    transformOrigin: '0 0',
    // An iframe whose colour scheme differs from its document's gets an opaque background.
    colorScheme: 'light',
  };
}

export function PreviewFrame({ label, parts, scale }: Props): ReactNode {
  const renderedParts = useRef<readonly string[]>([]);
  const [body, setBody] = useState<HTMLElement>();

  useLayoutEffect(() => {
    if (!body) return;
    replaceParts(body, getChangedParts(renderedParts.current, parts));
    const editedBlockSelector = findEditedBlockSelector(renderedParts.current, parts);
    if (editedBlockSelector)
      body.querySelector(editedBlockSelector)?.scrollIntoView({ block: 'nearest' });
    renderedParts.current = parts;
  }, [body, parts]);

  if (scale === undefined) return null;
  return (
    <iframe
      title={label}
      sandbox="allow-same-origin allow-popups allow-popups-to-escape-sandbox"
      srcDoc={PREVIEW_SHELL}
      onLoad={({ currentTarget }) => {
        renderedParts.current = [];
        setBody(currentTarget.contentDocument?.body);
      }}
      style={getFrameStyle(scale)}
    />
  );
}
