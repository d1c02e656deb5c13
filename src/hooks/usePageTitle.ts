/** Only the website has a window title. */
export const usePageTitle: (title: string) => void = () => undefined;
