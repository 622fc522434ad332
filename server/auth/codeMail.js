const FONT = "-apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";

/** The sign-in mail. The code stays out of the subject, which relays log and locked phones show. */
export function codeMail({ code, minutes }) {
  const subject = 'Your Forewhisker sign-in code';
  const instruction = `Enter it in the app within ${minutes} minutes. It works once.`;
  const reassurance =
    'If you did not ask for this code, you can ignore this e-mail. Nobody can sign in without it, so do not pass it on.';

  const text = `${subject} is:\n\n${code}\n\n${instruction}\n\n${reassurance}\n`;

  // Mail apps drop style sheets and most layout, hence the tables and inline styles.
  const html = `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="format-detection" content="telephone=no">
    <title>${subject}</title>
  </head>
  <body style="margin: 0; padding: 24px 12px; background: #f6fdff">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
      style="max-width: 440px; background: white; border: 1px solid #eaf7f7; border-radius: 18px; overflow: hidden">
      <tr>
        <td height="10" style="background: #43cea2; background-image: linear-gradient(to right, #22c1c3, #43cea2, #185a9d)"></td>
      </tr>
      <tr>
        <td style="padding: 28px; color: #222; font: 16px/1.5 ${FONT}">
          <p style="margin: 0; color: #185a9d; font-weight: bold">Forewhisker</p>
          <h1 style="margin: 4px 0 20px; font-size: 24px">Your sign-in code</h1>
          <p style="margin: 0; padding: 16px 8px; background: #eaf7f7; border-radius: 12px; color: #01427e; font-size: 34px; font-weight: bold; letter-spacing: 6px; text-align: center">${code}</p>
          <p style="margin: 20px 0">${instruction}</p>
          <p style="margin: 0; color: #555; font-size: 14px">${reassurance}</p>
        </td>
      </tr>
    </table>
  </body>
</html>`;

  return { subject, text, html };
}
