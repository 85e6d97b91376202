import escapeHtml from 'escape-html';
import { PRIVACY_STATEMENT, WHAT_DELETION_DOES } from '../../../common/privacy.js';
import { htmlPage } from './htmlPage.js';

const section = (heading, body) => `<h2>${heading}</h2>${body}`;

function coopItem({ name, legalLine, contact }) {
  const details = [legalLine, contact].filter(Boolean).map((line) => `<br>${escapeHtml(line)}`);
  return `<li><strong>${escapeHtml(name)}</strong>${details.join('')}</li>`;
}

async function whoIsResponsible(ctx, lead) {
  const coops = await ctx.coops.all();
  return section('Who is responsible', `<p>${lead}</p><ul>${coops.map(coopItem).join('')}</ul>`);
}

export async function privacy(ctx, input, res) {
  const subjects = Object.entries(PRIVACY_STATEMENT);
  const sections = [
    await whoIsResponsible(
      ctx,
      'The co-operative that you ride with or drive for keeps your data, in order to arrange and charge your rides. Ask it for a copy of your data, or for a correction.',
    ),
    ...subjects.map(([subject, text]) => section(subject, `<p>${text}</p>`)),
    section(
      'How long it is kept',
      `<p>Your data is kept until you <a href="/deletion">ask for its deletion</a>. ${WHAT_DELETION_DOES}</p>`,
    ),
  ];
  res.type('html').send(htmlPage('Privacy policy', sections.join('')));
}

const STEPS = `<ol>
<li>Open the app, or <a href="/">sign in here in your browser</a>. You need not install anything.</li>
<li>Open Profile, and choose “Delete my data”. If a ride is under way, finish it first.</li>
</ol>`;

export async function deletion(ctx, input, res) {
  const sections = [
    section('How to ask', STEPS),
    section('What happens then', `<p>${WHAT_DELETION_DOES} This cannot be undone.</p>`),
    await whoIsResponsible(
      ctx,
      'If you have a question, ask your co-operative. See also the <a href="/privacy">privacy policy</a>.',
    ),
  ];
  res.type('html').send(htmlPage('Delete your account and data', sections.join('')));
}
