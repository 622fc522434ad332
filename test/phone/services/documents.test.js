import { documents } from '../../../src/services/documents.js';
import { disk } from '../support/disk.js';
import { printer } from '../support/printer.js';

const HTML = '<h1>Miso</h1>';

test.each([
  ['en-US', 612],
  ['fr-CA', 612],
  ['de-DE', 595],
  ['ca-ES', 595],
])(
  'in %s a page is %i points wide, with margins and at its own text size',
  async (locale, width) => {
    jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValueOnce({ locale });
    await documents.print(HTML);
    expect(printer.printed).toMatchObject([
      { html: HTML, width, margins: { left: 34 }, textZoom: 100 },
    ]);
  },
);

test('closing the print sheet is no error, and a failed print is one', async () => {
  printer.outcome = 'cancelled';
  await expect(documents.print(HTML)).resolves.toBeUndefined();
  printer.outcome = 'failed';
  await expect(documents.print(HTML)).rejects.toThrow('JOB_FAILED');
});

test.each([
  ['Visit prep: Zoë', 'Visit prep Zoë.pdf'],
  ['ミケ 10/03/2027', 'ミケ 10 03 2027.pdf'],
  ["O'Malley <3", "O'Malley 3.pdf"],
  ['../../100% [Miso]?\n#1.', '100 Miso 1.pdf'],
  ['🐈'.repeat(100), `${'🐈'.repeat(60)}.pdf`],
  [' /// ', 'Forewhisker.pdf'],
])('%j is shared as %j', async (title, name) => {
  await documents.share(HTML, title);
  expect(printer.shared).toMatchObject([{ name, html: HTML, mimeType: 'application/pdf' }]);
});

test('sharing again replaces the PDF, which stays until the caches are cleared', async () => {
  await documents.share(HTML, 'Miso');
  await documents.share('<h1>Later</h1>', 'Miso');
  expect(printer.shared[1].html).toBe('<h1>Later</h1>');
  expect(disk.cachedFiles()).toEqual(['Miso.pdf']);

  await documents.clearCaches();
  await documents.clearCaches();
  expect(disk.cachedFiles()).toEqual([]);
});
