import { router } from 'expo-router';

export const openApplication = (id: string): void => router.navigate(`/applications/${id}`);
export const openEditor = (): void => router.navigate('/applications/new');
export const openImport = (): void => router.navigate('/import/applications');
export const openOffers = (): void => router.navigate('/offers');
export const openProgress = (): void => router.navigate('/progress');
export const openReport = (): void => router.navigate('/report');
