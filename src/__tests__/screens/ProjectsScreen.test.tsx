import { fireEvent, screen } from '@testing-library/react-native';
import { createPickedFile } from '@dev/shared/pickedFile';
import {
  launchApp,
  loadStoredProjects,
  pressButton,
  restartApp,
  storeColorProject,
} from '@test/app';
import { createColorFile } from '@test/capture';
import { createSolidImage } from '@test/fixtures/images';
import { createTestServices } from '@test/testServices';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

describe('with a stored project', () => {
  beforeEach(async () => {
    await storeColorProject(services, ['red', 'blue'], {
      updatedAt: '2027-01-05T12:00:00.000Z',
    });
    await launchApp(services);
  });

  async function chooseOption(name) {
    await pressButton('Options for Visa papers');
    await pressButton(name);
  }

  test('lists its page count and updated date', () => {
    expect(screen.getByText('2 pages · Jan 5, 2027')).toBeOnTheScreen();
  });

  test('a new name survives a restart', async () => {
    await chooseOption('Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), ' Study permit ');
    await pressButton('Save');
    await restartApp(services);

    expect(screen.getByText('Study permit')).toBeOnTheScreen();
  });

  test('refuses an empty name', async () => {
    await chooseOption('Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), ' ');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
  });

  test('deletes it after a confirmation', async () => {
    await chooseOption('Delete');
    await pressButton('Delete');

    expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
    expect(await loadStoredProjects(services)).toEqual([]);
  });

  test('keeps it when the confirmation is cancelled', async () => {
    await chooseOption('Delete');
    await pressButton('Cancel');

    expect(await loadStoredProjects(services)).toHaveLength(1);
  });

  test('reports an unreadable record beside it', async () => {
    await services.keyValueStore.setItem('project:damaged', '{');
    await restartApp(services);

    expect(screen.getByText(/1 saved item can't be opened/)).toBeOnTheScreen();
    expect(screen.getByText('Visa papers')).toBeOnTheScreen();
  });
});

test('opens imported photos in the Editor', async () => {
  const bytes = await createSolidImage('red').jpeg().toBuffer();
  const photo = createPickedFile(services.fileSystem, 'photo.jpg', bytes);
  services.photoPicker.pickPhotos.mockResolvedValue([photo, photo]);
  await launchApp(services);

  await pressButton('Import photos');

  expect(
    await screen.findAllByRole('button', { name: /^Page \d$/ }),
  ).toHaveLength(2);
});

test('names a photo that cannot be opened', async () => {
  services.photoPicker.pickPhotos.mockResolvedValue([
    createPickedFile(services.fileSystem, 'IMG_0007.jpg', Buffer.from('text')),
  ]);
  await launchApp(services);

  await pressButton('Import photos');

  expect(await screen.findByText('IMG_0007.jpg')).toBeOnTheScreen();
  expect(screen.getByText("This file can't be opened")).toBeOnTheScreen();
});

test('links to the system settings when photo access is limited', async () => {
  services.permissions.hasLimitedPhotoAccess.mockResolvedValue(true);
  await launchApp(services);

  await pressButton('Change photo access');

  expect(services.permissions.openSettings).toHaveBeenCalled();
});

test('recovers through Try again when storage fails at launch', async () => {
  jest
    .spyOn(services.keyValueStore, 'getAllKeys')
    .mockRejectedValueOnce(new Error('database is locked'));
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  await launchApp(services);

  await pressButton('Try again');

  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
});

test('a double tap on Import photos opens one picker', async () => {
  services.photoPicker.pickPhotos.mockReturnValue(new Promise(() => {}));
  await launchApp(services);

  await pressButton('Import photos');
  await pressButton('Import photos');

  expect(services.photoPicker.pickPhotos).toHaveBeenCalledTimes(1);
});

test('an open sheet does not cover the Editor that a slow import opens', async () => {
  let resolvePicker;
  services.photoPicker.pickPhotos.mockReturnValue(
    new Promise(resolve => (resolvePicker = resolve)),
  );
  await storeColorProject(services, ['red']);
  await launchApp(services);
  await pressButton('New document');
  await pressButton('Import photos');
  await pressButton('New document');

  resolvePicker([await createColorFile(services, 'blue')]);

  expect(await screen.findByText('Add pages')).toBeOnTheScreen();
  expect(screen.queryByText('Import photos')).toBeNull();
});
