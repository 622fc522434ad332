import { styleText } from 'node:util';

const RULE = '━'.repeat(72);

const highlight = (text) => (process.stdout.isTTY ? styleText(['bold', 'inverse'], text) : text);

function printPanel(lines) {
  console.log(['', RULE, ...lines.map((line) => `  ${line}`.trimEnd()), RULE, ''].join('\n'));
}

export function printCode({ to, code }) {
  printPanel([`Sign-in code for ${to}: ${highlight(code)}`]);
}

export function printWelcome({ appUrl, apiUrl, demoEmail, lan }) {
  printPanel([
    highlight(demoEmail ? 'Forewhisker demo' : 'Forewhisker'),
    '',
    `App      ${appUrl}`,
    `API      ${apiUrl}`,
    `Sign in  ${demoEmail ? `as ${demoEmail}, which has the sample cats` : 'with any address'}`,
    `Code     No mail leaves this computer. The code shows here${lan ? '' : ' and in the page'}.`,
    ...(lan ? ['Phone    Scan the QR code below. All on this network can reach the API.'] : []),
    '',
    'Ctrl-C stops everything.',
  ]);
}
