import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { openDirectChat } from '../../support/chat';
import { renderApp } from '../../support/renderApp';
import { createCompany } from '../../support/server';
import { waitUntil } from '../../support/waitUntil';

let admin;
let guard;
let adminChat;

beforeEach(async () => {
  const company = await createCompany();
  admin = company.admin;
  guard = await company.addUser('guard');
  adminChat = await openDirectChat(admin, guard);
});

async function openConversation() {
  const params = { conversationId: adminChat.conversationId };
  const phone = await renderApp({ account: guard, route: 'Conversation', params });
  await screen.findByLabelText('Message');
  return phone;
}

async function sendMessage(text) {
  fireEvent.changeText(await screen.findByLabelText('Message'), text);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send' })));
}

const listTexts = async () => (await adminChat.listMessages()).map(({ text }) => text);

it('counts unread messages on the Chat tab', async () => {
  await adminChat.send('First');
  await adminChat.send('Second');

  await renderApp({ account: guard });

  expect(await screen.findByRole('tab', { name: 'Chat, 2 new' })).toBeOnTheScreen();
});

it('marks a sent message as read once the other person has read it', async () => {
  await openConversation();
  await sendMessage('On my way');
  await screen.findByText(/· Sent$/);

  await adminChat.read((await adminChat.listMessages())[0].id);

  expect(await screen.findByText(/· Read$/)).toBeOnTheScreen();
});

it('sends messages written offline once and in order after a restart', async () => {
  const phone = await openConversation();
  act(() => phone.simulator.setOnline(false));
  await sendMessage('First');
  await sendMessage('Second');
  await waitFor(() => expect(screen.getAllByText('Waiting for a connection')).toHaveLength(2));

  await phone.restart({ prepare: ({ simulator }) => simulator.setOnline(true) });

  await waitFor(async () => expect(await listTexts()).toEqual(['First', 'Second']));
});

it('shows a message that arrived while the phone was offline', async () => {
  const { simulator } = await openConversation();
  act(() => simulator.setOnline(false));
  await adminChat.send('Are you there?');

  act(() => simulator.setOnline(true));

  expect(await screen.findByText('Are you there?')).toBeOnTheScreen();
});

describe('a history longer than one page', () => {
  const MESSAGE_COUNT = 55;
  const getMessageList = () => screen.UNSAFE_getByType(FlatList);
  const waitForRowCount = (count) =>
    waitFor(() => expect(getMessageList().props.data).toHaveLength(count));

  async function sendManyMessages() {
    for (let index = 0; index < MESSAGE_COUNT; index += 1) await adminChat.send(`Note ${index}`);
  }

  it('loads the earlier messages at the top of the list', async () => {
    await sendManyMessages();
    await openConversation();
    await waitForRowCount(50);

    fireEvent(getMessageList(), 'endReached');

    await waitForRowCount(MESSAGE_COUNT);
  });

  it('fetches every message that was missed offline', async () => {
    await adminChat.send('Before');
    const { simulator } = await openConversation();
    await screen.findByText('Before');
    act(() => simulator.setOnline(false));
    await sendManyMessages();

    act(() => simulator.setOnline(true));

    await waitForRowCount(MESSAGE_COUNT + 1);
  });
});

it('shows a queued message as failed when the other person has blocked the sender', async () => {
  const { simulator } = await openConversation();
  act(() => simulator.setOnline(false));
  await sendMessage('Hello');
  await admin.api.put(`/blocked-users/${guard.id}`);

  act(() => simulator.setOnline(true));

  expect(await screen.findByText(/^Not sent/)).toBeOnTheScreen();
});

it('shows that the other person is typing', async () => {
  await openConversation();

  await waitFor(async () => {
    await adminChat.type();
    expect(screen.getByText(`${admin.full_name} is typing…`)).toBeOnTheScreen();
  });
});

it('reports a received message to the admins', async () => {
  await adminChat.send('Rude words');
  await openConversation();

  fireEvent.press(await screen.findByRole('button', { name: 'Rude words' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Spam' }));

  const report = await waitUntil(async () => (await admin.api.get('/message-reports')).items[0]);
  expect(report).toMatchObject({ reason: 'spam', message: { text: 'Rude words' } });
});

it('replaces a message that an admin has removed', async () => {
  const messageId = await adminChat.send('Rude words');
  const report = await guard.api.post('/message-reports', {
    message_id: messageId,
    reason: 'spam',
  });
  await openConversation();
  await screen.findByText('Rude words');

  await admin.api.patch(`/message-reports/${report.id}`, { status: 'removed' });

  expect(await screen.findByText('This message was removed')).toBeOnTheScreen();
});
