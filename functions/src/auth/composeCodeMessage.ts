import { CODE_LIFETIME_MINUTES } from '@domain/signIn';

const INSTRUCTION = `Enter it in the app within ${CODE_LIFETIME_MINUTES} minutes. It works once.`;
const WARNING =
  'If you didn’t ask for this code, you can ignore this e-mail. Nobody can sign in without it, and we will never ask you for it.';
const SANS_SERIF = "-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

/** The subject starts with the code, so that a notification shows it and iOS can autofill it. */
export function composeCodeMessage(code: string) {
  return {
    subject: `${code} is your Dayroll code`,
    text: `Your Dayroll sign-in code is ${code}.\n\n${INSTRUCTION}\n\n${WARNING}\n`,
    html: `<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width,initial-scale=1">
    <title>Your Dayroll sign-in code</title>
  </head>
  <body style="margin:0;padding:32px 16px;background:#f4f3f1;color:#111111;font-family:${SANS_SERIF}">
    <table role="presentation" align="center" width="100%" style="max-width:440px;background:#ffffff;border-radius:14px">
      <tr>
        <td style="padding:32px 28px">
          <p style="margin:0;color:#9a5700;font-size:13px;font-weight:600;letter-spacing:1px">DAYROLL</p>
          <h1 style="margin:8px 0 24px;font:400 30px/36px Georgia,serif">Your sign-in code</h1>
          <p style="margin:0;padding:18px 0;background:#f4f3f1;border-radius:10px;font-size:34px;font-weight:600;letter-spacing:8px;text-align:center">${code}</p>
          <p style="margin:24px 0 0;font-size:16px;line-height:24px">${INSTRUCTION}</p>
          <p style="margin:16px 0 0;color:#555555;font-size:13px;line-height:20px">${WARNING}</p>
        </td>
      </tr>
    </table>
  </body>
</html>`,
  };
}
