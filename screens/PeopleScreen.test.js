import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { getBerlinTime } from '../test/fixtures';
import { createServer, renderApp } from '../test/renderApp';

const ANA = {
  id: 'membership-2',
  displayName: 'Ana Díaz',
  team: 'Design',
  phone: '+49 30 1234',
  email: 'ana@example.com',
  desk: null,
};

async function renderPeople({ person = ANA, membership, services } = {}) {
  const server = createServer(membership);
  server.setRoute('GET /people/in-today-count', { count: person.desk ? 1 : 0 });
  server.setRoute('GET /people', ({ query }) => ({
    items: query.q || query.filter !== 'everyone' ? [] : [person],
    nextCursor: null,
  }));
  const app = await renderApp({ server, path: 'people', services });
  await screen.findByTestId('person-card');
  return app;
}

test('a desk that starts later shows its start time', async () => {
  const desk = { name: 'Desk 4.12', start: getBerlinTime('13:00'), end: getBerlinTime('17:00') };

  await renderPeople({ person: { ...ANA, desk } });

  expect(screen.getByText('Design · Desk 4.12 from 13:00')).toBeOnTheScreen();
});

test('only E-mail is offered without a phone number or a desk', async () => {
  await renderPeople({ person: { ...ANA, phone: null } });

  const buttons = screen.getAllByRole('button', { name: /Ana Díaz/ });

  expect(buttons).toHaveLength(1);
  expect(buttons[0]).toHaveAccessibleName('E-mail Ana Díaz');
});

test('Message opens the messaging app', async () => {
  const { services } = await renderPeople();

  await userEvent.press(screen.getByRole('button', { name: 'Message Ana Díaz' }));

  expect(services.device.openUrl).toHaveBeenCalledWith('sms:+49301234');
});

test('a phone that cannot call shows the number', async () => {
  const openUrl = () => Promise.reject(new Error('No handler for tel:'));
  await renderPeople({ services: { device: { openUrl } } });

  await userEvent.press(screen.getByRole('button', { name: 'Call Ana Díaz' }));

  expect(await screen.findByText(/can't start a call.*\+49 30 1234/)).toBeOnTheScreen();
});

test('a member without a name is listed by address', async () => {
  await renderPeople({ person: { ...ANA, displayName: '' } });

  expect(screen.getByText('ana@example.com')).toBeOnTheScreen();
});

test('typing searches within the chosen filter', async () => {
  const { server } = await renderPeople();

  await userEvent.press(screen.getByRole('radio', { name: 'In today' }));
  fireEvent.changeText(screen.getByLabelText('Name or team'), 'zoë ');

  await screen.findByText('Nobody found');
  expect(server.findRequests('GET /people').at(-1).query).toMatchObject({
    q: 'zoë',
    filter: 'inToday',
  });
});

test('the end of the list loads the next page', async () => {
  const server = createServer();
  server.setRoute('GET /people', ({ query }) =>
    query.cursor === 'page-2'
      ? { items: [{ ...ANA, id: 'membership-3', displayName: 'Ben Ito' }], nextCursor: null }
      : { items: [ANA], nextCursor: 'page-2' },
  );
  await renderApp({ server, path: 'people' });

  fireEvent(await screen.findByTestId('person-card'), 'endReached');

  await waitFor(() => expect(screen.getAllByTestId('person-card')).toHaveLength(2));
});

test('My team without a team leads to the profile', async () => {
  await renderPeople({ membership: { team: '' } });

  await userEvent.press(screen.getByRole('radio', { name: 'My team' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Add my team' }));

  expect(await screen.findByLabelText('Team')).toBeOnTheScreen();
});
