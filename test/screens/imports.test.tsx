import { act, screen } from '@testing-library/react-native';
import { Unreachable } from '@/services/backend';
import { createFakeBackend } from '../fake/backend';
import { enterBook, ingredient } from '../support/book';
import { press } from './gestures';
import { renderApp } from './renderApp';

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function pickFile(backend) {
  const services = await renderApp(backend, '/imports');
  await press('Import');
  await press('File');
  await screen.findByText('picked.csv');
  return services;
}

test('a file goes through uploading and processing to review, and is applied', async () => {
  const backend = createFakeBackend();
  await enterBook(backend, { ingredients: [ingredient('Butter', '12.00')] });
  backend.delay('uploadMedia', 500);
  await pickFile(backend);
  await press('Read prices');
  expect(await screen.findByText('Uploading')).toBeOnTheScreen();
  await wait(500);
  expect(await screen.findByText(/The lines are being read/)).toBeOnTheScreen();
  await wait(2000);

  expect(await screen.findByText('How much does this price buy?')).toBeOnTheScreen();
  await press('Apply 1 price');
  expect(await screen.findByText('was €12.00 / kg')).toBeOnTheScreen();
  expect(screen.getByText('1 price applied')).toBeOnTheScreen();
});

test('without a connection the file is kept for another try', async () => {
  const backend = createFakeBackend();
  const { connectivity } = await pickFile(backend);
  backend.refuse('createImport', new Unreachable());
  await press('Read prices');
  await screen.findByText(/the server did not answer/);
  act(() => connectivity.set(false));
  expect(screen.getAllByText('Needs connection')).not.toEqual([]);

  act(() => connectivity.set(true));
  backend.refuse('createImport', null);
  await press('Retry');
  await screen.findByText(/The lines are being read/);
  expect(backend.received.filter(({ name }) => name === 'uploadMedia')).toHaveLength(1);
});

test('a failed import gives its reason and the ways on', async () => {
  const backend = createFakeBackend();
  const { reader } = backend.tables;
  const { reading } = reader;
  reader.reading = { ...reading, lines: [] };
  await pickFile(backend);
  await press('Read prices');
  await screen.findByText(/The lines are being read/);
  await wait(2000);
  expect(await screen.findByText(/No product lines were found/)).toBeOnTheScreen();
  expect(screen.getByText('Enter prices by hand')).toBeOnTheScreen();

  reader.reading = { ...reading, dates: ['2024-01-02', '2024-02-01'] };
  await press('Retry');
  await screen.findByText(/The lines are being read/);
  await wait(2000);
  await press('1 Feb 2024');
  expect(await screen.findByText('Price list 1042 · 1 Feb 2024')).toBeOnTheScreen();
});
