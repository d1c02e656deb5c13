export function subscribeToCancelKey(listener: () => void): () => void {
  const handleKeyDown = ({ key }: KeyboardEvent): void => {
    if (key === 'Escape') listener();
  };
  document.addEventListener('keydown', handleKeyDown);
  return () => document.removeEventListener('keydown', handleKeyDown);
}
