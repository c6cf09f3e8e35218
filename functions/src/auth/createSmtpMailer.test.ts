import type { AddressInfo } from 'node:net';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { composeCodeMessage } from './composeCodeMessage';
import { createSmtpMailer } from './createSmtpMailer';
import type { Mailer } from './Mailer';

const UNKNOWN_RECIPIENT = 'unknown@example.com';
const receivedMails: ParsedMail[] = [];
const server = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, done) =>
    done(address === UNKNOWN_RECIPIENT ? new Error(`No mailbox ${address}`) : null),
  onData(stream, _session, done) {
    simpleParser(stream).then((mail) => {
      receivedMails.push(mail);
      done();
    }, done);
  },
});

let mailer: Mailer;
beforeAll(async () => {
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const { port } = server.server.address() as AddressInfo;
  mailer = createSmtpMailer({ url: `smtp://127.0.0.1:${port}`, from: 'Dayroll <hi@example.com>' });
});
afterAll(() => new Promise<void>((resolve) => server.close(resolve)));

test('delivers the code in the subject, the text and the HTML', async () => {
  await mailer.send({ to: 'ana@example.com', ...composeCodeMessage('042917') });
  expect(receivedMails).toMatchObject([
    {
      to: { text: 'ana@example.com' },
      subject: '042917 is your Dayroll code',
      text: expect.stringContaining('042917'),
      html: expect.stringContaining('>042917<'),
    },
  ]);
});

test('reports a refusal without the recipient', async () => {
  await expect(
    mailer.send({ to: UNKNOWN_RECIPIENT, ...composeCodeMessage('042917') })
  ).rejects.toThrow(/^SMTP delivery failed: code=EENVELOPE, responseCode=550$/);
});
