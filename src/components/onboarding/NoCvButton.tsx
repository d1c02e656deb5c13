import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '../controls/Button';

export function NoCvButton(): ReactElement {
  return <Button onPress={() => router.navigate('/cvs/first')}>I have no CV yet</Button>;
}
