import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

async function storeEmail(inbox, stream, { envelope }) {
  const { from, subject, text } = await simpleParser(stream);
  for (const { address } of envelope.rcptTo) {
    inbox.addMessage({ channel: 'email', to: address, from: from.text, subject, text });
  }
}

export async function startSmtpServer({ host, port, inbox }) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, callback) =>
      storeEmail(inbox, stream, session).then(() => callback(), callback),
  });
  smtpServer.on('error', (error) => console.error(`SMTP server error: ${error.message}`));
  const server = smtpServer.listen(port, host);
  await once(server, 'listening');

  return {
    url: `smtp://${host}:${server.address().port}`,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
