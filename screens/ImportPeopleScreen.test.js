import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp, setUpTestServer } from '../test/renderApp';

const server = setUpTestServer();

const openImport = async () => {
  const { people } = await server.createOrganisation({});
  const { services } = await renderApp(server, { person: people.chief });
  fireEvent.press(await screen.findByRole('button', { name: /Invite people/ }));
  fireEvent.press(await screen.findByRole('button', { name: /Import a list/ }));
  return {
    pickFile: services.filePicker.pickFile,
    chooseButton: await screen.findByRole('button', { name: 'Choose a file' }),
  };
};

it('explains a file that the picker cannot open', async () => {
  const { pickFile, chooseButton } = await openImport();
  pickFile.mockRejectedValue(new Error('Failed to copy the document'));

  fireEvent.press(chooseButton);

  expect(await screen.findByText(/could not open the file/)).toBeOnTheScreen();
});

it('explains a file above the size limit', async () => {
  const { pickFile, chooseButton } = await openImport();
  pickFile.mockResolvedValue({ name: 'video.mp4', size: 900_000_000, readBytes: jest.fn() });

  fireEvent.press(chooseButton);

  expect(await screen.findByText(/Keep it under 5 MB/)).toBeOnTheScreen();
});
