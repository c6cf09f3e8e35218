import { once } from 'es-toolkit';
import type { Mailer } from './Mailer';

/** Short enough for the caller to get an answer before its own request times out. */
const SMTP_TIMEOUT_MS = 10_000;

interface SmtpSettings {
  /** `smtps://user:password@host:465`, or `smtp://…:587?requireTLS=true` for STARTTLS. */
  url: string;
  from: string;
}

export function createSmtpMailer({ url, from }: SmtpSettings): Mailer {
  const loadTransport = once(async () => {
    const { createTransport } = await import('nodemailer');
    return createTransport({
      url,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
  });

  return {
    async send(message) {
      const transport = await loadTransport();
      try {
        await transport.sendMail({ from, ...message });
      } catch (error) {
        // The original error quotes the recipient, which must stay out of the logs.
        const { code, responseCode } = error as { code?: string; responseCode?: number };
        throw new Error(`SMTP delivery failed: code=${code}, responseCode=${responseCode}`);
      }
    },
  };
}
