import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { anyPasswordServer } from './support/anyPasswordServer';
import { createEchoChat } from './support/echoChat';
import { fill, openApp, tap } from './support/openApp';
import { phone } from './support/phone';

const BEA = { id: randomUUID(), displayName: 'Bea', avatarUrl: null, isBlocked: false };
const conversationId = randomUUID();

async function openThread() {
  const echo = createEchoChat();
  const path = `/conversations/${conversationId}`;
  const send = anyPasswordServer({
    replies: {
      [`GET ${path}`]: { id: conversationId, member: BEA },
      [`GET ${path}/messages`]: () => ({ items: echo.messages, nextCursor: null }),
      [`POST ${path}/read`]: {},
    },
  });
  const beas = echo.chatOf();
  const heardByBea = [];
  beas.connect(BEA.id, { onGap() {}, onMessage: ({ text }) => heardByBea.push(text) });
  await openApp({ path: `/messages/${conversationId}`, send, chat: echo.chatOf() });
  await screen.findByText(/^Say hello/);
  return {
    echo,
    heardByBea,
    beaSays: (text) => beas.send({ id: randomUUID(), conversationId, text }),
    readMarks: () => send.calls.flatMap(({ data }) => data?.messageId ?? []),
  };
}

test('messages go both ways, and one is marked read only once the app is in front', async () => {
  const { heardByBea, beaSays, readMarks } = await openThread();
  await fill({ Message: 'Barre at six?' });
  await tap('Send');
  await screen.findByText('Barre at six?');
  expect(heardByBea).toEqual(['Barre at six?']);
  await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(''));

  await phone.setAppState('background');
  const { id } = await beaSays('See you there');
  await screen.findByText('See you there');
  expect(readMarks()).toEqual([]);
  await phone.setAppState('active');
  await waitFor(() => expect(readMarks()).toEqual([id]));
});

test('a refused send says why, Retry is off while offline, and then delivers it once', async () => {
  const { echo, heardByBea } = await openThread();
  echo.refusal = "Can't message this member";
  await fill({ Message: 'Hello?' });
  await tap('Send');
  await screen.findByText("Can't message this member");

  await phone.setOnline(false);
  await screen.findByText(/^Offline\. You can read/);
  expect(screen.getByRole('button', { name: 'Retry' })).toBeDisabled();

  echo.refusal = null;
  await phone.setOnline(true);
  await tap('Retry');
  await waitFor(() => expect(screen.queryByText(/Sending|Retry/)).toBeNull());
  expect(screen.getAllByText('Hello?')).toHaveLength(1);
  expect(heardByBea).toEqual(['Hello?']);
});
