import { fireEvent, screen } from '@testing-library/react-native';
import { createRepository } from '@/storage/repository';
import { pressButton } from './app';
import { chooseOption } from './export';
import type { TestServices } from './testServices';

/** From any tab, opens the list of signatures. */
export async function openSignatures(): Promise<void> {
  fireEvent.press(screen.getByLabelText('Settings'));
  await pressButton(/signatures/i);
}

/** On the New signature screen, types `name`. */
export async function typeSignature(name: string): Promise<void> {
  await chooseOption('Type');
  fireEvent.changeText(screen.getByLabelText('Your name'), name);
}

export async function loadStoredSignatures({ keyValueStore }: TestServices) {
  return (await createRepository(keyValueStore).loadRecords()).signatures;
}
