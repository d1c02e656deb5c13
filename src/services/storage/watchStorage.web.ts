/** Calls `onChange` with each key that another tab writes or removes. */
export function watchStorage(onChange: (key: string) => void): () => void {
  const handleEvent = ({ key }: StorageEvent): void => {
    if (key !== null) onChange(key);
  };
  window.addEventListener('storage', handleEvent);
  return () => window.removeEventListener('storage', handleEvent);
}
