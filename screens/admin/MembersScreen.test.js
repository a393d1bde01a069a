import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeError } from '../../dev/server.fake';
import { createServer, renderApp } from '../../test/renderApp';

const SELF = {
  id: 'membership-1',
  email: 'nora@example.com',
  role: 'admin',
  displayName: 'Nora Berg',
  team: 'Design',
  phone: null,
  hasSignedIn: true,
};
const INVITEE = {
  ...SELF,
  id: 'membership-2',
  email: 'bo@example.com',
  role: 'employee',
  displayName: 'Bo Kim',
  hasSignedIn: false,
};

// A refusal shows beside its field, and in a toast because the field may be scrolled away.
const FIELD_AND_TOAST_COUNT = 2;

let server;

beforeEach(() => {
  const members = [SELF, INVITEE];
  server = createServer({ role: 'admin' });
  server.setRoute('GET /admin/members', ({ query }) => {
    const items = members.filter((member) => member.email.includes(query.q));
    return { items, nextCursor: null, totalCount: items.length };
  });
  server.setRoute('GET /admin/members/{id}', ({ params }) =>
    members.find((member) => member.id === params.id),
  );
});

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

const typeText = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const listBodies = (route) => server.findRequests(route).map((request) => request.body);

function failRoute(route, ...error) {
  server.setRoute(route, () => {
    throw new FakeError(...error);
  });
}

describe('list', () => {
  test('marks who has not signed in yet', async () => {
    await renderApp({ server, path: 'admin/members' });

    expect(await screen.findByRole('button', { name: /Bo Kim/ })).toHaveTextContent(/Invited/);
    expect(screen.getByRole('button', { name: /Nora Berg/ })).not.toHaveTextContent(/Invited/);
  });

  test('says so when a search finds nobody', async () => {
    await renderApp({ server, path: 'admin/members' });

    await typeText('Name, team or e-mail', 'zed');

    expect(await screen.findByText('Nobody found')).toBeOnTheScreen();
  });
});

describe('invitation', () => {
  const BULK_ROUTE = 'POST /admin/members/bulk';

  async function sendInvitations(text) {
    await renderApp({ server, path: 'admin/invite' });
    await typeText('E-mail addresses', text);
    await pressButton('Send invitations');
  }

  test('correcting returns to the form with only the invalid entries', async () => {
    const results = [
      { input: 'ann@example.com', email: 'ann@example.com', status: 'invited', membershipId: 'a' },
      { input: 'bo.example.com', email: null, status: 'invalid', membershipId: null },
    ];
    server.setRoute(BULK_ROUTE, { results });
    await sendInvitations('ann@example.com, bo.example.com');

    await pressButton('Correct 1 entry');

    expect(await screen.findByLabelText('E-mail addresses')).toHaveDisplayValue('bo.example.com');
  });

  test('an e-mail that was not sent can be sent again', async () => {
    const result = { email: INVITEE.email, status: 'emailNotSent', membershipId: INVITEE.id };
    server.setRoute(BULK_ROUTE, { results: [result] });
    server.setRoute(`POST /admin/members/${INVITEE.id}/resend`, null);
    await sendInvitations(INVITEE.email);

    await pressButton('Send again');

    expect(await screen.findByText('Invitation sent')).toBeOnTheScreen();
  });

  test('an address that the mail server refuses is listed with the reason', async () => {
    const result = { email: INVITEE.email, status: 'recipientRefused', membershipId: INVITEE.id };
    server.setRoute(BULK_ROUTE, { results: [result] });

    await sendInvitations(INVITEE.email);

    expect(await screen.findByText(/can't be delivered to this address/)).toBeOnTheScreen();
  });

  test('a list above the limit stays in the field, with the reason', async () => {
    failRoute(BULK_ROUTE, 422, 'too_many_addresses', { maxCount: 200 });

    await sendInvitations('ann@example.com');

    expect(await screen.findAllByText(/more than 200 addresses/)).toHaveLength(
      FIELD_AND_TOAST_COUNT,
    );
    expect(screen.getByLabelText('E-mail addresses')).toHaveDisplayValue('ann@example.com');
  });

  test('text without any entry asks for an address', async () => {
    server.setRoute(BULK_ROUTE, { results: [] });

    await sendInvitations(';');

    expect(await screen.findByText('Enter at least one e-mail address.')).toBeOnTheScreen();
  });

  test('cannot be sent offline', async () => {
    await renderApp({ server, path: 'admin/invite' });
    await typeText('E-mail addresses', 'ann@example.com');

    act(() => server.setReachable(false));

    expect(screen.getByRole('button', { name: 'Send invitations' })).toBeDisabled();
  });
});

describe('member', () => {
  const UPDATE_ROUTE = `PATCH /admin/members/${INVITEE.id}`;
  const openMember = (member) => renderApp({ server, path: `admin/members/${member.id}` });

  test('saving sends only the changed fields', async () => {
    server.setRoute(UPDATE_ROUTE, INVITEE);
    await openMember(INVITEE);

    await typeText('Team', 'Sales');
    await pressButton('Save');

    await screen.findByText('Changes saved');
    expect(listBodies(UPDATE_ROUTE)).toEqual([{ team: 'Sales' }]);
  });

  test('a refused phone number keeps its text', async () => {
    failRoute(UPDATE_ROUTE, 422, 'validation_failed', { fields: { phone: 'invalid_phone' } });
    await openMember(INVITEE);

    await typeText(/^Phone/, 'call me');
    await pressButton('Save');

    expect(await screen.findByText(/digits/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Phone/)).toHaveDisplayValue('call me');
  });

  test('the last admin is told why the role stays', async () => {
    failRoute(`PATCH /admin/members/${SELF.id}`, 409, 'last_admin');
    await openMember(SELF);

    fireEvent.press(await screen.findByRole('radio', { name: 'Employee' }));
    await pressButton('Save');
    await pressButton('Give up role');

    expect(await screen.findAllByText(/Make someone else an admin/)).toHaveLength(
      FIELD_AND_TOAST_COUNT,
    );
  });

  test('a cancelled removal sends nothing', async () => {
    await openMember(INVITEE);

    await pressButton('Remove member');
    await pressButton('Cancel');

    await waitFor(() => expect(screen.queryByText('Remove Bo Kim?')).not.toBeOnTheScreen());
    expect(server.findRequests(`DELETE /admin/members/${INVITEE.id}`)).toEqual([]);
  });
});
