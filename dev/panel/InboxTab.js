import { useState } from 'react';

import { Chip, Choice, Note, Row } from './controls';
import { useServerList } from './useServerList';

const MAX_ITEM_COUNT = 30;

function listNewestFirst(items) {
  return items.slice(-MAX_ITEM_COUNT).reverse();
}

/** A link in a mail leads to a server page, which opens the app with the same code. */
function findAppLink(mailText) {
  const pathAndQuery = mailText.match(/\b(sign-in|invite)\?code=[\w-]+/)?.[0];
  return pathAndQuery && `watchpost://${pathAndQuery}`;
}

function MailList({ simulator, onDone }) {
  const mails = useServerList(simulator, '/dev/mail');

  function openLink(url) {
    simulator.openUrl(url);
    onDone();
  }

  if (mails.length === 0) return <Note>The server has sent no mail.</Note>;
  return listNewestFirst(mails).map(({ to, subject, text }, index) => (
    <Row key={index} title={subject} detail={`To ${to}\n${text.trim()}`}>
      {findAppLink(text) ? (
        <Chip label="Open link" onPress={() => openLink(findAppLink(text))} />
      ) : null}
    </Row>
  ));
}

function PushList({ simulator, onDone }) {
  const pushes = useServerList(simulator, '/dev/pushes');

  function openPush(payload) {
    simulator.tapPush(payload);
    onDone();
  }

  if (pushes.length === 0) return <Note>The server has sent no push.</Note>;
  return listNewestFirst(pushes).map(({ payload }, index) => (
    <Row key={index} title={payload.title} detail={`${payload.body}\n${payload.type}`}>
      <Chip label="Open" onPress={() => openPush(payload)} />
    </Row>
  ));
}

export function InboxTab(props) {
  const [kind, setKind] = useState('mail');
  return (
    <>
      <Choice
        title="Sent by the server, to anyone"
        options={{ Mail: 'mail', Pushes: 'pushes' }}
        value={kind}
        onChange={setKind}
      />
      {kind === 'mail' ? <MailList {...props} /> : <PushList {...props} />}
    </>
  );
}
