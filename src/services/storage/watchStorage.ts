/** A phone app is one process, so nothing else writes its storage. */
export const watchStorage: (onChange: (key: string) => void) => () => void = () => () => undefined;
