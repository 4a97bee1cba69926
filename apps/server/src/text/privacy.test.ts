import { readFileSync } from 'node:fs';
import { privacyStrings } from '@storm/strings/privacy';
import { expect, test } from 'vitest';
import { testServer } from '../../test/server.ts';

test('the policy names the operator as text, in the language asked for', async () => {
  const server = await testServer({ env: { OPERATOR_NAME: 'Gulf <b> Radio', CONTACT: 'news@example.org' } });
  const english = await server.get('/privacy');
  expect(english.headers['content-type']).toContain('text/html');
  expect(english.body).toContain('as it is run by Gulf &lt;b&gt; Radio.');
  expect(english.body).toContain('<a href="mailto:news@example.org">');
  expect(english.body).toContain('when it is closed or not in use');
  expect((await server.get('/privacy?lang=ht')).body).toContain('<h1>Règleman sou vi prive</h1>');
});

test('the docs say what the page says, and each language has every paragraph', () => {
  const docs = readFileSync(new URL('../../../../docs/privacy.md', import.meta.url), 'utf8');
  const [, ...sections] = docs.split('\n## For the operator')[0].split('\n## ');
  const documented = sections.map((section) => {
    const [title, ...paragraphs] = section.trim().split('\n\n');
    return { title, paragraphs: paragraphs.map((text) => text.replaceAll('\n', ' ').replaceAll("'", '’')) };
  });
  expect(documented).toEqual(privacyStrings.en.sections);

  const shapeOf = (language) => privacyStrings[language].sections.map(({ paragraphs }) => paragraphs.length);
  expect([shapeOf('es'), shapeOf('ht')]).toEqual([shapeOf('en'), shapeOf('en')]);
});
