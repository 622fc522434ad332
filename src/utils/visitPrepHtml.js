import { catMarkPaths } from '../assets/catMark.js';
import { coats, colors, printType, radii, severities } from '../theme.js';
import { layOutChart } from './chartLayout.js';
import { chartShapes } from './chartShapes.js';
import { html } from './html.js';
import { NOT_A_VET } from './profileWords.js';
import { describeRange } from './weightUnits.js';
import { shortened } from './words.js';

const CHART = { width: 480, height: 150 };
const NOTE_CHARACTERS = 400;

// prettier-ignore
const STYLES = html`
  @page { margin: 12mm; }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { font: ${printType.body}px/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${colors.text}; overflow-wrap: anywhere; }
  header { display: flex; align-items: center; gap: 12px; padding-bottom: 8px; border-bottom: 3px solid ${colors.mint}; }
  header svg { flex: none; }
  h1 { font-size: ${printType.title}px; line-height: 1.15; color: ${colors.primary}; }
  h2 { margin-bottom: 4px; font-size: ${printType.heading}px; color: ${colors.primary}; break-after: avoid; }
  section, footer { margin-top: 12px; }
  ul { padding-left: 18px; }
  li { margin-bottom: 3px; break-inside: avoid; }
  dl { display: grid; grid-template-columns: max-content 1fr max-content 1fr; gap: 2px 12px; }
  dt, footer, .quiet { color: ${colors.secondary}; }
  footer, .legend { font-size: ${printType.small}px; }
  footer { padding-top: 6px; border-top: 1px solid ${colors.line}; }
  .urgent { padding: 8px 12px; border: 2px solid ${colors.urgent}; border-radius: ${radii.pill}px; background: ${severities.urgent.tint}; }
  .urgent h2 { color: ${colors.urgent}; }
  .weights { display: flex; align-items: flex-start; gap: 16px; margin-top: 4px; break-inside: avoid; }
  .weights svg { flex: 1; min-width: 0; }
  table { border-collapse: collapse; white-space: nowrap; }
  td { padding: 3px 0 3px 12px; border-bottom: 1px solid ${colors.line}; text-align: right; }
`;

const kebab = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

function element({ shape = 'path', children, ...props }) {
  const attributes = Object.entries(props).map(([name, value]) => html` ${kebab(name)}="${value}"`);
  return html`<${shape}${attributes}>${children}</${shape}>`;
}

function weightChart({ entries, range, unit, recent }) {
  const shapes = chartShapes(layOutChart({ entries, range, unit, ...CHART }));
  return html`
    <div class="weights">
      <svg viewBox="0 0 ${CHART.width} ${CHART.height}">${shapes.map(element)}</svg>
      <table>
        ${recent.map(
          ([day, weight]) =>
            html`<tr>
              <td>${day}</td>
              <td><b>${weight}</b></td>
            </tr>`,
        )}
      </table>
    </div>
    ${range && html`<p class="quiet legend">${describeRange(range, unit)} (shaded)</p>`}
  `;
}

const listSection = (title, lines, empty, kind) => html`
  <section class="${kind}">
    <h2>${title}</h2>
    ${
      lines.length > 0
        ? html`<ul>
            ${lines.map((line) => html`<li>${line}</li>`)}
          </ul>`
        : html`<p class="quiet">${empty}</p>`
    }
  </section>
`;

const signLine = ({ label, when }) => html`<b>${label}</b> <span class="quiet">${when}</span>`;

const questionLine = ({ question, reason }) =>
  html`<b>${question}</b><br /><span class="quiet">${reason}</span>`;

const visitLine = ({ reason, where, notes }) =>
  html`<b>${reason}</b> <span class="quiet">${where}</span
    ><br />${shortened(notes, NOTE_CHARACTERS)}`;

/** Visit prep as a page to print. It loads nothing, so it works offline. */
export function visitPrepHtml({ name, preparedOn, profile, signs, questions, weight, visits }) {
  const urgency = signs.some(({ isOpen }) => isOpen) && 'urgent';
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Visit prep for ${name}</title>
        <style>
          ${STYLES}
        </style>
      </head>
      <body>
        <header>
          <svg width="52" height="52" viewBox="0 0 100 100" stroke-linecap="round">
            ${catMarkPaths(coats[0]).map(element)}
          </svg>
          <div>
            <h1>${name}</h1>
            <p class="quiet">Visit prep, ${preparedOn}</p>
          </div>
        </header>
        ${signs.length > 0 && listSection('Urgent signs that the owner ticked', signs.map(signLine), '', urgency)}
        <section>
          <h2>Profile</h2>
          <dl>
            ${profile.map(
              ([term, value]) =>
                html`<dt>${term}</dt>
                  <dd>${value}</dd>`,
            )}
          </dl>
        </section>
        <section>
          <h2>Weight over twelve months</h2>
          <p><b>${weight.latest}.</b> ${weight.changeLines.join(' ')}</p>
          ${weight.entries.length > 0 && weightChart(weight)}
        </section>
        ${listSection('Things to ask', questions.map(questionLine), 'Nothing is open on the report.')}
        ${listSection('Last visits', visits.map(visitLine), 'No visits recorded.')}
        <footer>Everything here was entered by the owner. ${NOT_A_VET}</footer>
      </body>
    </html>`.markup;
}
